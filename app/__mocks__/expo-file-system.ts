import type * as Real from "expo-file-system";
import { Platform } from "react-native";
import { phone } from "../testing/phone";

export const Paths = { cache: "file:///cache" };

export class File implements Pick<Real.File, "uri" | "exists" | "size" | "bytes" | "create" | "write" | "delete"> {
  readonly uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join("/");
  }

  static async pickFileAsync(_?: Real.PickSingleFileOptions) {
    if (phone.fileToPick === undefined) return { result: null, canceled: true };
    // iOS copies the file into the app. Android lends the original.
    const file = new File(Platform.OS === "ios" ? "file:///tmp/Inbox/picked" : "content://picked");
    file.write(phone.fileToPick);
    return { result: file, canceled: false };
  }

  get exists() {
    return phone.files.has(this.uri);
  }

  get size() {
    return Buffer.byteLength(phone.files.get(this.uri) ?? "");
  }

  async bytes() {
    const content = phone.files.get(this.uri);
    if (content === undefined) throw new Error("The file does not exist");
    return Buffer.from(content);
  }

  create({ overwrite }: Real.FileCreateOptions = {}) {
    if (this.exists && !overwrite) throw new Error("The file already exists");
    phone.files.set(this.uri, "");
  }

  write(content: string | Uint8Array) {
    phone.files.set(this.uri, String(content));
  }

  delete() {
    if (!phone.files.delete(this.uri)) throw new Error("The file does not exist");
  }
}

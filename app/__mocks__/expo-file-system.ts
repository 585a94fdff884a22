import type * as Real from "expo-file-system";
import { phone } from "../testing/phone";

export const Paths = { cache: "file:///cache" };

export class File implements Pick<Real.File, "uri" | "exists" | "size" | "bytes" | "create" | "write" | "delete"> {
  readonly uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join("/");
  }

  static async pickFileAsync(_?: Real.PickSingleFileOptions) {
    if (phone.fileToPick === undefined) return { result: null, canceled: true };
    phone.files.set("content://picked", phone.fileToPick);
    return { result: new File("content://picked"), canceled: false };
  }

  get exists() {
    return phone.files.has(this.uri);
  }

  get size() {
    return Buffer.byteLength(phone.files.get(this.uri) ?? "");
  }

  async bytes() {
    return Buffer.from(phone.files.get(this.uri) ?? "");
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

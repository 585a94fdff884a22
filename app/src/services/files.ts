import { MAX_FILE_BYTES } from "@networking/core";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

const BRIEF_FILE_NAME = "Meeting brief.txt";

export interface PickedFile {
  size: number;
  bytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** iOS hands over a copy, which would outlast "Delete all my data". Android hands over the user's own file. */
function discardCopy(file: File): void {
  if (Platform.OS === "ios") file.delete();
}

/** Any type may be picked, because mail apps and drives label contact files every which way. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: "*/*" });
  if (!file) return undefined;
  const { size } = file;
  const reading = size > MAX_FILE_BYTES ? Promise.reject(new RangeError("The file is too large")) : file.bytes();
  await Promise.allSettled([reading]);
  discardCopy(file);
  return { size, bytes: () => reading };
}

/** Returns the file's URI. There is only ever one, so that it is easy to wipe. */
export function writeBriefFile(text: string): string {
  const file = new File(Paths.cache, BRIEF_FILE_NAME);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

export function removeBriefFile(): void {
  const file = new File(Paths.cache, BRIEF_FILE_NAME);
  if (file.exists) file.delete();
}

import { File, Paths } from "expo-file-system";

const BRIEF_FILE_NAME = "Meeting brief.txt";

export interface PickedFile {
  size: number;
  bytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** Any type may be picked, because mail apps and drives label contact files every which way. */
export async function pickFile(): Promise<PickedFile | undefined> {
  return (await File.pickFileAsync({ mimeTypes: "*/*" })).result ?? undefined;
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

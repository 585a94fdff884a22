import { shareAsync } from "expo-sharing";
import { writeBriefFile } from "./files";

/** expo-sharing takes a file, not text. */
export const shareBrief = async (text: string): Promise<void> =>
  shareAsync(writeBriefFile(text), { mimeType: "text/plain", UTI: "public.plain-text", dialogTitle: "Share brief" });

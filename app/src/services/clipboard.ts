import { setStringAsync } from "expo-clipboard";

/** False where the system refused. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text).catch(() => false);

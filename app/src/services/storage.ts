import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";

export interface StoredEntry {
  key: string;
  text: string;
}

/** Undefined where the text is damaged or of another shape. */
export function decode<T>(text: string | null, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.safeParse(JSON.parse(text ?? "")).data;
  } catch {
    return undefined;
  }
}

const readText = (key: string) => AsyncStorage.getItem(key).catch(() => null);

export const readStored = async <T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> =>
  decode(await readText(key), schema);

const keysUnder = async (prefix: string) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** Reads entries one by one, so that an unreadable one costs only itself. */
export async function readAllUnder(prefix: string): Promise<StoredEntry[]> {
  const keys = await keysUnder(prefix).catch(() => []);
  return Promise.all(keys.map(async (key) => ({ key, text: (await readText(key)) ?? "" })));
}

/** False where the device has no room. */
export const writeStored = (key: string, value: unknown): Promise<boolean> =>
  AsyncStorage.setItem(key, JSON.stringify(value)).then(
    () => true,
    () => false,
  );

export async function removeStored(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export const removeAllUnder = async (prefix: string): Promise<void> => removeStored(await keysUnder(prefix));

/** Everything of one user's lies under one prefix, so that it can be wiped whole. */
export const userPrefix = (userId: string): string => `user/${userId}/`;

import { z } from "zod";
import { randomId } from "@/utils/ids";
import { readStored, writeStored } from "./storage";

const KEY = "installation";

/** Tells this phone's contacts from those of the user's other phones. */
export async function installationId(): Promise<string> {
  const stored = await readStored(KEY, z.string());
  if (stored) return stored;
  const id = randomId();
  await writeStored(KEY, id);
  return id;
}

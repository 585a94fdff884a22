import { existsSync } from "node:fs";
import { mkdir, rename, writeFile } from "node:fs/promises";
import { homedir } from "node:os";
import { dirname, join } from "node:path";

export const MODEL_NAME = "Xenova/all-MiniLM-L6-v2";
export const MODEL_FILES = {
  tokenizer: "tokenizer.json",
  tokenizerConfig: "tokenizer_config.json",
  weights: "onnx/model_quantized.onnx",
};
const DOWNLOAD_TIME_LIMIT_MS = 120_000;

/** Fetches what the machine's cache lacks, and gives the folder. */
export async function downloadModel(log: (message: string) => void): Promise<string> {
  const cache = process.env.XDG_CACHE_HOME || join(homedir(), ".cache");
  const folder = join(cache, "ai-networking-assistant", MODEL_NAME);
  const missing = Object.values(MODEL_FILES).filter((file) => !existsSync(join(folder, file)));
  if (missing.length > 0) log(`Downloading the sentence model ${MODEL_NAME} (24 MB), once for this machine`);
  const signal = AbortSignal.timeout(DOWNLOAD_TIME_LIMIT_MS);
  for (const file of missing) {
    const reply = await fetch(`https://huggingface.co/${MODEL_NAME}/resolve/main/${file}`, { signal });
    if (!reply.ok) throw new Error(`${file}: HTTP ${reply.status}`);
    const path = join(folder, file);
    // Renamed into place, so that a broken download is never taken for the file.
    const partial = `${path}.${process.pid}`;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(partial, new Uint8Array(await reply.arrayBuffer()));
    await rename(partial, path);
  }
  return folder;
}

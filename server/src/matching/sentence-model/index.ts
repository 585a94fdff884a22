import { type ChildProcess, fork } from "node:child_process";
import { extname } from "node:path";
import { fileURLToPath } from "node:url";
import { LRUCache } from "lru-cache";
import type { SentenceModel } from "./vectors";

/** Small, so that a waiting user's text is never held up for long by enrichment's. */
const TEXTS_PER_MESSAGE = 8;
const MAX_TEXT_LENGTH = 500;
const CACHED_TEXTS = 60_000;
const ANSWER_TIME_LIMIT_MS = 20_000;

function startProcess(folder: string): ChildProcess {
  const extension = extname(fileURLToPath(import.meta.url));
  return fork(new URL(`./embedder-process${extension}`, import.meta.url), [folder], {
    execArgv: extension === ".ts" ? ["--import", import.meta.resolve("tsx")] : [],
    env: { ...process.env, ORT_DISABLE_TELEMETRY: "1" },
    serialization: "advanced",
  });
}

/** The process's next message. One that hangs is killed, which fails the call. */
function answerOf(child: ChildProcess): Promise<Int8Array[]> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => child.kill("SIGKILL"), ANSWER_TIME_LIMIT_MS);
    const settle = (vectors: unknown) => {
      clearTimeout(timer);
      child.off("message", settle).off("exit", settle).off("error", settle);
      // Copied, since each arrives as a view that would keep its whole message alive.
      if (Array.isArray(vectors)) resolve(vectors.map((vector) => new Int8Array(vector)));
      else reject(new Error("The sentence model's process stopped"));
    };
    child.on("message", settle).on("exit", settle).on("error", settle);
  });
}

export async function startSentenceModel(folder: string): Promise<SentenceModel> {
  const cache = new LRUCache<string, Int8Array>({ max: CACHED_TEXTS });
  const waiting: (() => Promise<void>)[] = [];
  let child = startProcess(folder);
  let isWorking = false;
  let isClosed = false;
  await answerOf(child);

  async function work() {
    isWorking = true;
    for (let next = waiting.shift(); next; next = waiting.shift()) await next();
    isWorking = false;
  }

  async function ask(texts: string[]): Promise<Int8Array[]> {
    if (isClosed) throw new Error("The sentence model is closed");
    if (!child.connected) {
      child = startProcess(folder);
      await answerOf(child);
    }
    child.send(texts);
    return answerOf(child);
  }

  const inTurn = (texts: string[], urgent: boolean) =>
    new Promise<Int8Array[]>((resolve, reject) => {
      waiting[urgent ? "unshift" : "push"](() => ask(texts).then(resolve, reject));
      if (!isWorking) void work();
    });

  return {
    async embed(texts, urgent = false) {
      const keys = texts.map((text) => text.slice(0, MAX_TEXT_LENGTH).toLowerCase());
      const found = new Map(keys.map((key) => [key, cache.get(key)]));
      const missing = [...found.keys()].filter((key) => !found.get(key));
      const size = urgent ? missing.length : TEXTS_PER_MESSAGE;
      for (let at = 0; at < missing.length; at += size) {
        const some = missing.slice(at, at + size);
        const vectors = await inTurn(some, urgent);
        for (const [index, key] of some.entries()) {
          found.set(key, vectors[index]);
          cache.set(key, vectors[index]);
        }
      }
      return keys.map((key) => found.get(key) as Int8Array);
    },
    close() {
      isClosed = true;
      child.kill("SIGKILL");
    },
  };
}

import { setImmediate as nextTurn } from "node:timers/promises";

const LONGEST_TURN_MS = 8;

/** Await the result inside a long loop: it lets waiting requests run whenever the loop has had its share. */
export function pacer(): () => Promise<void> {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < LONGEST_TURN_MS) return;
    await nextTurn();
    since = performance.now();
  };
}

export function* slicesOf<T>(items: readonly T[], size: number): Generator<T[]> {
  for (let at = 0; at < items.length; at += size) yield items.slice(at, at + size);
}

/** Lets waiting requests run between slices. SQLite answers within the event loop's turn, so a query alone does not. */
export async function* pacedSlicesOf<T>(items: readonly T[], size: number): AsyncGenerator<T[]> {
  const pause = pacer();
  for (const slice of slicesOf(items, size)) {
    await pause();
    yield slice;
  }
}

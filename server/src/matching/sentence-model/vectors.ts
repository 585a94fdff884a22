export const VECTOR_SIZE = 384;
const SCALE = 320;

export interface SentenceModel {
  /** One vector for each text. `urgent` texts, a waiting user's, go ahead of enrichment's. */
  embed(texts: readonly string[], urgent?: boolean): Promise<Int8Array[]>;
  close(): void;
}

/** A byte a dimension is a quarter of the memory and changes a cosine by under 0.01. */
export function quantize(vector: Float32Array): Int8Array {
  const scale = SCALE / Math.hypot(...vector);
  return Int8Array.from(vector, (value) => Math.max(-127, Math.min(127, Math.round(value * scale))));
}

/** The cosine between `query` and the vector at `position` in `vectors`. */
export function cosine(query: Int8Array, vectors: Int8Array, position: number): number {
  const offset = position * VECTOR_SIZE;
  let sum = 0;
  // The engine's hottest loop: four products a turn, in 32-bit integers.
  for (let at = 0, other = offset; at < VECTOR_SIZE; at += 4, other += 4) {
    const first =
      (query[at] as number) * (vectors[other] as number) + (query[at + 1] as number) * (vectors[other + 1] as number);
    const second =
      (query[at + 2] as number) * (vectors[other + 2] as number) +
      (query[at + 3] as number) * (vectors[other + 3] as number);
    sum = (sum + first + second) | 0;
  }
  return sum / (SCALE * SCALE);
}

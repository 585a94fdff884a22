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
  for (let at = 0; at < VECTOR_SIZE; at++) sum += (query[at] as number) * (vectors[offset + at] as number);
  return sum / (SCALE * SCALE);
}

import { deserialize, serialize } from "node:v8";

export type Traits = object;

export const packTraits = (traits: Traits): Buffer => serialize(traits);
export const unpackTraits = (bytes: Uint8Array): Traits => deserialize(bytes);

// The real expo-auth-session runs in tests, and makes its PKCE challenge with these.
import { createHash, randomFillSync } from "node:crypto";
import type * as Real from "expo-crypto";

export const { CryptoDigestAlgorithm, CryptoEncoding } = jest.requireActual(
  "../../node_modules/expo-crypto/src/Crypto.types",
);

export const getRandomValues: typeof Real.getRandomValues = (array) => randomFillSync(array);

export const digestStringAsync: typeof Real.digestStringAsync = async (algorithm, text, options) =>
  createHash(algorithm.replace("-", ""))
    .update(text)
    .digest(options?.encoding ?? "hex");

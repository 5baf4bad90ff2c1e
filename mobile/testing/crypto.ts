// Under Jest the real module's digest is always "", which would make every list look unchanged.
import { createHash, randomBytes } from "node:crypto";

export { getRandomValues, randomUUID } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };

export const getRandomBytes = (count: number) => new Uint8Array(randomBytes(count));

export const digestStringAsync = async (algorithm: string, text: string) =>
  createHash(algorithm).update(text).digest("hex");

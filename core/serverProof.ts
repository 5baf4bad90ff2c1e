import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

// A device asks a server to sign a fresh nonce with a secret that the two share, before it trusts
// that server with its token. Web Crypto is missing on plain http, hence hashes in JavaScript.

/** Enough of a token's hash to find its session. The other 192 bits stay secret. */
export const SESSION_HINT_LENGTH = 16;

export interface ProofClaim {
  nonce: string;
  /** What the device dialled. */
  address: string;
  /** False tells the device that someone may be passing its call on from there. */
  ownAddress: boolean;
  epoch: string;
}

export const signText = (secret: string, text: string) =>
  bytesToHex(hmac(sha256, utf8ToBytes(secret), utf8ToBytes(text)));

export const signClaim = (secret: string, { nonce, address, ownAddress, epoch }: ProofClaim) =>
  signText(secret, JSON.stringify(["server proof", nonce, address, ownAddress, epoch]));

/** The form in which a server stores a token, and so a secret that the two share. */
export const hashOfToken = (token: string) => bytesToHex(sha256(utf8ToBytes(token)));

import { bytesToHex } from "@noble/hashes/utils.js";
import { getRandomBytes } from "expo-crypto";

/** Unlike `randomUUID`, this also works on a page served over plain http. */
export const randomId = () => bytesToHex(getRandomBytes(16));

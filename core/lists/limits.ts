import { utf8ToBytes } from "@noble/hashes/utils.js";

export const MAX_LIST_TEXT_BYTES = 200 * 1024;

export function isListTextTooLarge(text: string): boolean {
  return text.length > MAX_LIST_TEXT_BYTES || utf8ToBytes(text).length > MAX_LIST_TEXT_BYTES;
}

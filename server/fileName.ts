/** Letters and digits alone, and short enough for any file system in any script. */
export const toFileName = (text: string) =>
  [...(text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).join("-")].slice(0, 40).join("");

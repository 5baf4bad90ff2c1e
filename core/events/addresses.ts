import { emailAddress } from "../contracts/fields";

const SEPARATORS = /[\s,;:<>()[\]"“”\p{Cf}]+/u;

/** A word that is an address or, like `bob.example.com`, was probably meant as one. */
const meantAsAddress = (word: string, line: string) =>
  word.includes("@") || (/\w\.[a-z]{2,}$/.test(word) && !line.includes("<"));

/**
 * Reads e-mail addresses as people paste them: one or more a line, with or without names. A line
 * with no address, or with a broken one, is left out whole and handed back.
 */
export function readAddresses(text: string) {
  const addresses = new Set<string>();
  const unreadable: string[] = [];
  for (const line of text.split(/[\r\n]+/).map((each) => each.trim())) {
    if (line === "") continue;
    const words = line.split(SEPARATORS).filter((word) => meantAsAddress(word, line));
    const found = emailAddress.array().min(1).safeParse(words.map(unquote));
    if (found.success) found.data.forEach((address) => addresses.add(address));
    else unreadable.push(line);
  }
  return { addresses: [...addresses], unreadable };
}

const unquote = (word: string) => word.replace(/^'(.*)'$/, "$1");

import { LinkifyIt } from "linkify-it";

const finder = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false });

/** Without a scheme, "www." or a path, "dice.No" is a missing space and not an address. */
const isWebAddress = ({ schema, raw }: { schema: string; raw: string }) =>
  schema === "" ? /^www\.|\//i.test(raw) : /^https?:$/.test(schema);

/** The whole text in order, as plain parts and web addresses. */
export function splitAtWebAddresses(text: string) {
  const parts: { text: string; url?: string }[] = [];
  let end = 0;
  for (const { index, lastIndex, schema, raw } of finder.match(text)?.filter(isWebAddress) ?? []) {
    parts.push(
      { text: text.slice(end, index) },
      { text: raw, url: schema ? raw : `https://${raw}` },
    );
    end = lastIndex;
  }
  return [...parts, { text: text.slice(end) }].filter((part) => part.text !== "");
}

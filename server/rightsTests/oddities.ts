import { z } from "zod";

type Shape = z.core.JSONSchema.JSONSchema;
export type Path = (string | number)[];

const oddText = [
  ...["", " ", "\0", "a\0b", "\ud800", "x\udc00", "\r\nBcc: x@example.com", "\u202e\u200b", "🎲"],
  ...["__proto__", "constructor", "%", "_", "\\", "' or 1=1 --", "$1", "=1+1", "<b>", "null"],
  ...["0", "-1", "1e3", "NaN", "9".repeat(30), "x".repeat(3000)],
  ...["2027-02-30T00:00:00Z", "0000-01-01T00:00:00Z", "2999-12-31T23:59:59.999999-23:59"],
  // Cursors that are nearly right.
  ...["~", "a~b", "1~1", "99999999999~a", "-1~a", "1.5~a", "1e99~a", "past:~a", "recent:x~y"],
];
const oddNumbers = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 2 ** 53, 1e308, -1e308];
const oddKinds: unknown[] = [
  ...[undefined, null, true, 7, "text", [], {}, [null], [[[]]]],
  ...[{ toString: 1, valueOf: 1 }, { length: 1e9 }, Array.from({ length: 20_000 }, () => 0)],
];

/** Values at and just past whatever bounds the contract states. */
function edgesOf({ minimum, maximum, maxLength, maxItems, enum: choices }: Shape, valid: unknown) {
  const edges: unknown[] = [...(choices ?? [])];
  if (minimum !== undefined) edges.push(minimum, minimum - 1);
  if (maximum !== undefined) edges.push(maximum, maximum + 1);
  if (maxLength) edges.push("界".repeat(maxLength), "x".repeat(maxLength + 1));
  if (maxItems && Array.isArray(valid)) {
    edges.push(Array(maxItems).fill(valid[0]), Array(maxItems + 1).fill(valid[0]));
  }
  return edges;
}

const partOf = (value: unknown, key: string | number) =>
  (value as Record<string | number, unknown> | null | undefined)?.[key];

function* walk(shape: Shape, path: Path, valid: unknown): Generator<[Path, unknown]> {
  for (const value of oddKinds) yield [path, value];
  for (const option of shape.anyOf ?? shape.oneOf ?? [shape]) {
    const { type, properties = {}, items, prefixItems } = option;
    const ofItsType = { string: oddText, number: oddNumbers, integer: oddNumbers }[String(type)];
    for (const value of [...(ofItsType ?? []), ...edgesOf(option, valid)]) yield [path, value];
    const item = prefixItems?.[0] ?? items;
    if (item) yield* walk(item as Shape, [...path, 0], partOf(valid, 0));
    for (const [key, field] of Object.entries(properties)) {
      yield* walk(field as Shape, [...path, key], partOf(valid, key));
    }
  }
}

/** Odd values for every field that a schema knows, optional and nested ones too. */
export const odditiesOf = (schema: z.ZodType, valid: unknown) => [
  ...walk(z.toJSONSchema(schema, { io: "input" }), [], valid),
];

/** A copy with one field replaced. */
export function withField(whole: unknown, [key, ...rest]: Path, value: unknown): unknown {
  if (key === undefined) return value;
  const copy =
    typeof key === "number" ? [...(Array.isArray(whole) ? whole : [])] : { ...(whole as object) };
  return Object.assign(copy, { [key]: withField(partOf(whole, key), rest, value) });
}

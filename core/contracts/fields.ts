import { z } from "zod";
import { isReservedName, isVisibleName } from "../roster/names";

// Rules for input. Replies use plain types, so that tightening a rule never hides stored data.

export const id = z.string().regex(/^[\w-]{1,64}$/, "Not a valid id.");
export const idParams = z.object({ id });

const atMost = (max: number) => `Use at most ${max.toLocaleString("en")} characters.`;

// PostgreSQL refuses NUL, and neither database gives half a surrogate pair back as it came.
const isStorable = (value: string) => !value.includes("\0") && !/\p{Surrogate}/u.test(value);

/** Free text, kept as typed. */
export const text = (max: number) =>
  z.string().max(max, atMost(max)).refine(isStorable, "Remove the unreadable characters.");

/** One trimmed line, which may be empty. */
export const optionalLine = (max: number) =>
  z
    .string()
    .trim()
    .max(max, atMost(max))
    .refine(
      (value) => isStorable(value) && !/\p{Cc}/u.test(value),
      "Use a single line of readable text.",
    );

export const line = (max: number) => optionalLine(max).min(1, "Fill this in.");

export const personName = line(60)
  .refine((name) => name === "" || isVisibleName(name), "Use a name that can be seen.")
  .refine((name) => !isReservedName(name), "This name is kept for deleted accounts.");

export const wholeNumber = (min: number, max: number) => {
  const message = `Enter a whole number from ${min} to ${max.toLocaleString("en")}.`;
  return z.int(message).min(min, message).max(max, message);
};

export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: atMost(254), abort: true })
  .check(z.email({ pattern: z.regexes.html5Email, error: "Enter an e-mail address." }));

/** Stored in UTC with milliseconds, so that instants compare as text. */
export const instant = z
  .string()
  // ISO 8601 lets the seconds be left out.
  .overwrite((value) => value.replace(/(T\d\d:\d\d)(?=[Z+-])/, "$1:00"))
  .check(
    z.iso.datetime({ offset: true, abort: true, error: "Enter a date and time in ISO 8601 form." }),
  )
  .overwrite((value) => new Date(value).toISOString())
  .refine((value) => value >= "1970" && value < "3000", "Enter a year from 1970 to 2999.");

/** Makes an edit conditional. A value that is neither this nor the new one is refused as `stale`. */
export const was = z
  .record(z.string(), z.unknown())
  .optional()
  .describe("The values that the caller saw, by field, so that no unseen change is overwritten");
export type Was = z.output<typeof was>;

export const pageQuery = z.object({
  cursor: optionalLine(200).optional(),
  limit: z.coerce.number().pipe(wholeNumber(1, 200)).default(50),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const itemsOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });

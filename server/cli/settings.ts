import { resolve } from "node:path";
import { z } from "zod";
import type { StoreLocation } from "../db/store";
import { OperatorError } from "../operatorError";

const portRule = "must be a number from 0 to 65535";
const urlWith = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` }).optional();
const oneOf = <const Values extends [string, ...string[]]>(...values: Values) =>
  z.enum(values, `must be one of ${values.join(", ")}`);

const settingsSchema = z.object({
  PORT: z.coerce
    .number(portRule)
    .int(portRule)
    .min(0, portRule)
    .max(65_535, portRule)
    .default(3000)
    .describe("the port to listen on (3000)"),
  HOST: z.string().optional().describe("the address to listen on (127.0.0.1; with --venue, all)"),
  DATA_DIR: z.string().default("./data").describe("the folder for SQLite and backups (./data)"),
  BACKUP_DIR: z.string().optional().describe("a second folder for backups, such as a USB stick"),
  DATABASE_URL: urlWith(/^postgres(ql)?$/, "postgres://user:password@host/name").describe(
    "use this PostgreSQL in place of SQLite",
  ),
  SMTP_URL: urlWith(/^smtps?$/, "smtp://user:password@host:587").describe(
    "your mail server; without it, mail is printed here",
  ),
  MAIL_FROM: z.string().optional().describe("the sender of mail (noreply@ the public host)"),
  PUBLIC_URL: urlWith(/^https?$/, "https://events.example.org")
    .transform((url) => url && new URL(url).origin)
    .describe("the address in links and QR codes (this machine's)"),
  TRUST_PROXY: z.coerce
    .number("must be the number of reverse proxies")
    .int("must be a whole number")
    .min(0, "can't be negative")
    .default(0)
    .describe("how many reverse proxies stand in front (0)"),
  PAYMENT_OUTCOME: oneOf("succeed", "fail", "pending")
    .default("succeed")
    .describe("the local payment gateway: succeed, fail or pending (succeed)"),
  LOG_LEVEL: oneOf("error", "warn", "info")
    .default("warn")
    .describe("error, warn, or info to log each request (warn)"),
});

export type Settings = z.output<typeof settingsSchema>;

export const settingsHelp = Object.entries(settingsSchema.shape)
  .map(([name, { description }]) => `  ${name.padEnd(17)}${description}`)
  .join("\n");

/** An empty variable counts as unset. A bad value is not repeated: it may hold a password. */
export function readSettings(env = process.env): Settings {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => `${path.join(".")} ${message}.`);
  throw new OperatorError(problems.join("\n"));
}

export function locationOf({ DATABASE_URL, DATA_DIR }: Settings) {
  const folder = resolve(DATA_DIR);
  return (
    DATABASE_URL ? { kind: "postgres", url: DATABASE_URL, folder } : { kind: "sqlite", folder }
  ) satisfies StoreLocation;
}

import { z } from "zod";
import { SESSION_HINT_LENGTH } from "../serverProof";
import { defineEndpoints } from "./endpoint";

/** Whether an address leads every device to itself, so that it is no use to share. */
export const isLocalAddress = (url: string) =>
  /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])(:|\/|$)/.test(url);

const hex = (length: number) =>
  z.string().regex(new RegExp(`^[0-9a-f]{${length}}$`), `Send ${length} hexadecimal digits.`);

export const systemEndpoints = defineEndpoints({
  getHealth: {
    method: "GET",
    path: "/health",
    summary: "Whether the server and its database answer",
    auth: "none",
    reply: z.object({
      status: z.literal("ok"),
      publicUrl: z.string().describe("The address to share with others"),
      demo: z.boolean(),
      testPayments: z
        .boolean()
        .default(true)
        .describe("Whether its payment gateway moves no money"),
    }),
  },
  proveIdentity: {
    method: "GET",
    path: "/identity",
    summary: "Shows a device that this is the server that it knows, before it sends its token",
    auth: "none",
    query: z.object({
      nonce: hex(32),
      address: z.string().max(300).describe("The origin at which the caller reaches the server"),
      keyId: hex(32).optional().describe("Of a `newKey` that the caller has kept"),
      sessionHint: hex(SESSION_HINT_LENGTH).optional().describe("The start of a token's SHA-256"),
    }),
    reply: z.object({
      epoch: z.string().describe("Changes when the data is restored"),
      ownAddress: z.boolean().describe("Whether the server knows `address` as its own"),
      demo: z.boolean().default(false),
      keyProof: z.string().nullable(),
      sessionProof: z.string().nullable(),
      newKey: z.object({ id: z.string(), secret: z.string() }),
    }),
  },
});

import { z } from "zod";

export const statusOfError = {
  invalid: 400,
  wrongCode: 400,
  couponUnknown: 400,
  unauthorized: 401,
  forbidden: 403,
  invalidInvite: 403,
  notFound: 404,
  /** The subject is in a state that does not allow this. */
  conflict: 409,
  /** The subject changed since the caller last saw it. */
  stale: 409,
  alreadyConfirmed: 409,
  full: 409,
  deadline: 409,
  couponExhausted: 409,
  tooLarge: 413,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof statusOfError;

export const errorDetailSchema = z.object({
  code: z.enum(Object.keys(statusOfError) as ErrorCode[]),
  message: z.string(),
  field: z.string().optional().describe("The input at fault, such as `units.2.points`"),
});

export const errorReplySchema = z.object({ error: errorDetailSchema });

/** A "no" whose message is fit to show. Rules and services throw it, and the app receives it. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.name = "Refusal";
  }

  toJSON(): z.output<typeof errorDetailSchema> {
    return { code: this.code, message: this.message, field: this.field };
  }
}

import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { Refusal, statusOfError } from "../../core/contracts/errors";
import { describeDatabaseFault } from "../db/faults";
import { MINUTE_MS } from "../time";

export const invalidInput = (field: string, problem = "Not valid.") =>
  new Refusal("invalid", `${field}: ${problem}`, field);

export const notJson = () =>
  invalidInput("body", "Send JSON, with Content-Type: application/json.");

/** Answered with a Retry-After header. */
export class RateRefusal extends Refusal {
  constructor(
    message: string,
    readonly waitMs: number,
  ) {
    super("rateLimited", message);
  }
}

const loggedAt = new Map<string, number>();

/** A hall's retries would push the sign-in codes and our advice off the operator's screen. */
function isNews(fault: string) {
  if (performance.now() - (loggedAt.get(fault) ?? -Infinity) < MINUTE_MS) return false;
  loggedAt.set(fault, performance.now());
  return true;
}

/** Turns whatever was thrown into words for the caller, and logs what is our fault. */
export function toRefusal(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    const field = issue?.instancePath.slice(1).replaceAll("/", ".");
    return invalidInput(field || (error.validationContext ?? "body"), issue?.message);
  }
  const { statusCode = 500, code = "", message } = error as FastifyError;
  if (statusCode === 413) return new Refusal("tooLarge", "body: The request is too large.", "body");
  if (statusCode === 415) return notJson();
  if (statusCode < 500 && code.startsWith("FST_ERR_CTP_")) {
    return invalidInput("body", "Send valid JSON in UTF-8, with no __proto__ or constructor key.");
  }
  if (statusCode < 500) return new Refusal("invalid", message);
  const fault = describeDatabaseFault(error);
  if (!fault || isNews(fault)) log.error(error);
  if (fault) return new Refusal("unavailable", fault);
  return new Refusal("internal", "Something went wrong on the server. Try again.");
}

export function answerWithRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toRefusal(error, request.log);
  if (refusal instanceof RateRefusal) reply.header("retry-after", Math.ceil(refusal.waitMs / 1000));
  return reply.status(statusOfError[refusal.code]).send({ error: refusal.toJSON() });
}

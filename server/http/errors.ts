import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { Refusal, statusOfError } from "../../core/contracts/errors";
import { describeDatabaseFault } from "../db/faults";

export const invalidInput = (field: string, problem = "Not valid.") =>
  new Refusal("invalid", `${field}: ${problem}`, field);

/** Turns whatever was thrown into words for the caller, and logs what is our fault. */
export function toRefusal(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    const field = issue?.instancePath.slice(1).replaceAll("/", ".");
    return invalidInput(field || (error.validationContext ?? "body"), issue?.message);
  }
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new Refusal("tooLarge", "body: The request is too large.", "body");
  if (statusCode < 500) return new Refusal("invalid", message);
  log.error(error);
  const fault = describeDatabaseFault(error);
  if (fault) return new Refusal("unavailable", fault);
  return new Refusal("internal", "Something went wrong on the server. Try again.");
}

export function answerWithRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toRefusal(error, request.log);
  return reply.status(statusOfError[refusal.code]).send({ error: refusal.toJSON() });
}

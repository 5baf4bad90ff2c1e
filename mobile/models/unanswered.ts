import type { Endpoint, RequestOf } from "../../core/contracts/endpoint";
import { Refusal } from "../../core/contracts/errors";
import { t } from "../i18n";
import { type LooseRequest, isTemporary } from "../utils/api";
import { randomId } from "../utils/randomId";
import { session } from "../utils/session";
import { useConnection } from "../utils/socket";
import { write } from "./write";

// A write that got no answer may have been made. The next try carries its key, so that the server
// acts once. The key is kept while the form that sent it is open, and after that until the device
// is live: by then the user sees what became of it, and the same tap means "again".

interface Attempt {
  idempotencyKey: string;
  request: LooseRequest | undefined;
  /** Undefined once the form has closed. */
  form: object | undefined;
}

const unanswered = new Map<string, Attempt>();

function forgetSettled() {
  if (useConnection.getState() !== "live") return;
  unanswered.forEach(({ form }, subject) => form ?? unanswered.delete(subject));
}

useConnection.subscribe(forgetSettled);

export function closeForm(closed: object) {
  unanswered.forEach((attempt) => attempt.form === closed && (attempt.form = undefined));
  forgetSettled();
}

/** What the user asked for, without what the app adds about the state that they saw. */
function intentOf(request: LooseRequest | undefined) {
  const { version, replaces, was, ...asked } = (request?.body ?? {}) as Record<string, unknown>;
  return JSON.stringify(asked);
}

function nextAttempt(endpoint: Endpoint, request: Attempt["request"], earlier?: Attempt) {
  if (earlier && intentOf(earlier.request) === intentOf(request)) return earlier;
  // A corrected POST must not add a second thing, so the server is to refuse it if the first arrived.
  const inherited = endpoint.method === "POST" ? earlier?.idempotencyKey : undefined;
  return { idempotencyKey: inherited ?? randomId(), request };
}

export async function writeOnce<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  form: object,
) {
  const asked = request as LooseRequest;
  const subject = JSON.stringify([
    session.get().user?.id,
    endpoint.method,
    endpoint.path,
    asked.params,
  ]);
  const attempt = { ...nextAttempt(endpoint, asked, unanswered.get(subject)), form };
  unanswered.set(subject, attempt);
  try {
    const { idempotencyKey } = attempt;
    const written = await write(endpoint, attempt.request as RequestOf<E>, { idempotencyKey });
    unanswered.delete(subject);
    return written;
  } catch (error) {
    if (!isTemporary(error)) unanswered.delete(subject);
    const isAboutKey = error instanceof Refusal && error.field === "Idempotency-Key";
    throw isAboutKey ? new Refusal("stale", t("writes.earlierArrived")) : error;
  }
}

import type { Endpoint, RequestOf } from "../../core/contracts/endpoint";
import { Refusal } from "../../core/contracts/errors";
import { t } from "../i18n";
import { type LooseRequest, Unreachable, isTemporary } from "../utils/api";
import { randomId } from "../utils/randomId";
import { session } from "../utils/session";
import { useConnection } from "../utils/socket";
import { write } from "./write";

// A write that got no answer may have been made. The next try carries its key, so that the server
// acts once. The key goes when the device is live: by then the user sees what became of the write,
// and the same tap means "again". A form that adds something keeps it for as long as it is open.

/** One opening of a sheet or a screen. */
export interface Form {
  isOpen: boolean;
}

interface Attempt {
  endpoint: Endpoint;
  request: LooseRequest;
  idempotencyKey: string;
  form: Form;
}

const unanswered = new Map<string, Attempt>();

/** What the user asked for, without what the app adds about the state that they saw. */
function intentOf({ body = {} }: LooseRequest) {
  const { version, replaces, was, ...asked } = body as Record<string, unknown>;
  return JSON.stringify(asked);
}

/**
 * Any other write sets a state, which does no harm twice. Some POSTs with a body do too, and are
 * only treated with more care than they need, so no call has to be listed.
 */
const addsSomething = ({ endpoint, request }: Attempt) =>
  endpoint.method === "POST" && intentOf(request) !== "{}";

const isLive = () => useConnection.getState() === "live";

function forgetSettled() {
  if (!isLive()) return;
  for (const [subject, attempt] of unanswered) {
    if (!attempt.form.isOpen || !addsSomething(attempt)) unanswered.delete(subject);
  }
}

useConnection.subscribe(forgetSettled);

export function closeForm(form: Form) {
  form.isOpen = false;
  forgetSettled();
}

function following(earlier: Attempt | undefined, next: Attempt): Attempt {
  if (!earlier) return next;
  if (intentOf(earlier.request) === intentOf(next.request)) return { ...earlier, form: next.form };
  // A corrected try must not add a second thing, so the server is to refuse it if the first arrived.
  return addsSomething(earlier) ? { ...next, idempotencyKey: earlier.idempotencyKey } : next;
}

export async function writeOnce<E extends Endpoint>(endpoint: E, asked: RequestOf<E>, form: Form) {
  const { params } = asked as LooseRequest;
  const subject = JSON.stringify([session.get().user?.id, endpoint.method, endpoint.path, params]);
  const fresh = { endpoint, request: asked as LooseRequest, idempotencyKey: randomId(), form };
  const attempt = following(unanswered.get(subject), fresh);
  const { request, idempotencyKey } = attempt;
  const send = () => write(endpoint, request as RequestOf<E>, { idempotencyKey });
  // A second try may come while this one is still in the air.
  unanswered.set(subject, attempt);
  try {
    const written = await send().catch((error: unknown) => {
      // With the socket alive, it was this one call that got lost. Only a signed-in call has a key.
      const isLost = error instanceof Unreachable && !error.timedOut && isLive();
      if (isLost && endpoint.auth === "required") return send();
      throw error;
    });
    unanswered.delete(subject);
    return written;
  } catch (error) {
    if (isTemporary(error)) unanswered.set(subject, attempt);
    else unanswered.delete(subject);
    forgetSettled();
    const isAboutKey = error instanceof Refusal && error.field === "Idempotency-Key";
    throw isAboutKey ? new Refusal("stale", t("writes.earlierArrived")) : error;
  }
}

import axios, { type AxiosError } from "axios";
import {
  type Endpoint,
  type ReplyOf,
  type RequestOf,
  fillPath,
} from "../../core/contracts/endpoint";
import { Refusal, errorReplySchema } from "../../core/contracts/errors";
import { t } from "../i18n";
import { serverAddress } from "./serverAddress";
import { expireToken, session } from "./session";

const TIMEOUT_MS = 12_000;

/** No answer of our server's came back. A call that changes something may still have arrived. */
export class Unreachable extends Error {
  constructor(readonly timedOut: boolean) {
    super(timedOut ? t("connection.tooSlow") : t("connection.offline"));
    this.name = "Unreachable";
  }
}

/** Whether the same call may succeed later. */
export const isTemporary = (error: unknown) =>
  !(error instanceof Refusal) ||
  ["unauthorized", "rateLimited", "internal", "unavailable"].includes(error.code);

export interface LooseRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface CallOptions {
  signal?: AbortSignal;
  /** In place of the session's. */
  token?: string | null;
  address?: string;
  /** The server acts once on all the calls that carry the same. */
  idempotencyKey?: string;
}

/** Returns the parsed reply, or throws a `Refusal` or `Unreachable`. */
export async function call<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E>,
  options: CallOptions = {},
): Promise<ReplyOf<E>> {
  const { params, query, body } = (request ?? {}) as LooseRequest;
  const { signal, token = session.get().token, address = serverAddress() } = options;
  const response = await axios
    .request<unknown>({
      method: endpoint.method,
      url: `${address}/api${fillPath(endpoint.path, params)}`,
      params: query,
      data: body,
      headers: {
        Authorization: token && endpoint.auth !== "none" ? `Bearer ${token}` : undefined,
        "Idempotency-Key": options.idempotencyKey,
      },
      timeout: TIMEOUT_MS,
      validateStatus: null,
      // Spares each call a slow read of the cookies, which this app doesn't use.
      withXSRFToken: false,
      signal,
    })
    .catch((error: AxiosError) => {
      throw new Unreachable(error.code === "ECONNABORTED");
    });

  if (response.status === 204 && !endpoint.reply) return undefined as ReplyOf<E>;
  const reply = response.status === 200 ? endpoint.reply?.safeParse(response.data) : undefined;
  if (reply?.success) return reply.data as ReplyOf<E>;
  if (reply && typeof response.data === "object") throw new Error(t("connection.unreadable"));

  // Anything but our own error is a proxy's or a Wi-Fi portal's page.
  const refusal = errorReplySchema.safeParse(response.data).data?.error;
  if (!refusal) throw new Unreachable(false);
  if (refusal.code === "unauthorized" && token) await expireToken(token);
  throw new Refusal(refusal.code, refusal.message, refusal.field);
}

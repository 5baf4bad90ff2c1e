import axios, { type AxiosError } from "axios";
import {
  type Endpoint,
  type ReplyOf,
  type RequestOf,
  fillPath,
} from "../../core/contracts/endpoint";
import { Refusal, errorReplySchema } from "../../core/contracts/errors";
import { t } from "../i18n";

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

export interface SendOptions {
  signal?: AbortSignal;
  token?: string | null;
  address: string;
  /** The server acts once on all the calls that carry the same. */
  idempotencyKey?: string;
}

/** One exchange with whatever answers at an address. For our own server, use `call`. */
export async function send<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E> | undefined,
  { address, token, signal, idempotencyKey }: SendOptions,
): Promise<ReplyOf<E>> {
  const { params, query, body } = (request ?? {}) as LooseRequest;
  const response = await axios
    .request<unknown>({
      method: endpoint.method,
      url: `${address}/api${fillPath(endpoint.path, params)}`,
      params: query,
      data: body,
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        "Idempotency-Key": idempotencyKey,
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
  throw new Refusal(refusal.code, refusal.message, refusal.field);
}

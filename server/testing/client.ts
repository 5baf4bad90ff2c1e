import assert from "node:assert/strict";
import type { Session } from "../../core/contracts/accounts";
import { api } from "../../core/contracts/api";
import {
  type Endpoint,
  type ReplyOf,
  type RequestOf,
  fillPath,
} from "../../core/contracts/endpoint";
import { type ErrorCode, Refusal, errorReplySchema } from "../../core/contracts/errors";
import { exchange } from "./exchange";
import { TestSocket } from "./socket";

interface LooseRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  idempotencyKey?: string;
}

/** Calls a server over HTTP, as a visitor or with a token. */
export class Client {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  /** Sends anything at all, and returns the bare response. */
  send(endpoint: Pick<Endpoint, "method" | "path">, request: LooseRequest = {}) {
    const { params, query, body, idempotencyKey } = request;
    const url = new URL(`/api${fillPath(endpoint.path, params)}`, this.baseUrl);
    for (const [name, value] of Object.entries(query ?? {})) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const headers = {
      ...(this.token && { authorization: `Bearer ${this.token}` }),
      ...(idempotencyKey && { "idempotency-key": idempotencyKey }),
      ...(body !== undefined && { "content-type": "application/json" }),
    };
    return exchange(url, { method: endpoint.method, headers }, JSON.stringify(body));
  }

  /** Returns the reply, or throws the server's `Refusal`. */
  async call<E extends Endpoint>(endpoint: E, request?: RequestOf<E>): Promise<ReplyOf<E>> {
    const response = await this.send(endpoint, request as LooseRequest);
    if (response.ok) return endpoint.reply?.parse(await response.json()) as ReplyOf<E>;
    const { error } = errorReplySchema.parse(await response.json());
    throw new Refusal(error.code, error.message, error.field);
  }

  /** Gives the reply, whatever its status. */
  async callWithKey<E extends Endpoint>(key: string, endpoint: E, request: RequestOf<E>) {
    const response = await this.send(endpoint, { ...(request as object), idempotencyKey: key });
    const text = await response.text();
    const body = JSON.parse(text || "{}") as Partial<ReplyOf<E> & { error: { code: ErrorCode } }>;
    return { status: response.status, text, body };
  }

  openSocket() {
    return TestSocket.open(this.baseUrl, this.token);
  }
}

export class Person extends Client {
  readonly id: string;
  readonly name: string;
  readonly email: string;

  constructor(
    baseUrl: string,
    readonly session: Session,
  ) {
    super(baseUrl, session.token);
    this.id = session.user.id;
    this.name = session.user.displayName;
    this.email = session.user.email;
  }
}

/** Signs in with the mailed code, and sets the profile. */
export async function signUpThrough(
  visitor: Client,
  email: string,
  codeFor: (email: string) => string | Promise<string>,
  profile: { displayName: string; nationality: string },
) {
  await visitor.call(api.requestCode, { body: { email } });
  const { token } = await visitor.call(api.signIn, { body: { email, code: await codeFor(email) } });
  const user = await new Client(visitor.baseUrl, token).call(api.updateMe, { body: profile });
  return new Person(visitor.baseUrl, { token, user });
}

export const assertRefused = (call: Promise<unknown>, code: ErrorCode, message?: RegExp) =>
  assert.rejects(call, { code, ...(message && { message }) });

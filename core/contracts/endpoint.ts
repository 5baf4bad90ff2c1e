import type { z } from "zod";
import type { Allowed } from "../rights";

/** One HTTP call. It gives the server's validation, the OpenAPI document and the app's types. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Under `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  auth: "none" | "optional" | "required";
  /** For a call on a tournament or one of its parts, which the path begins with. Any one suffices. */
  allowed?: readonly Allowed[];
  /** Of a call that needs no sign-in: a token is still sent, and one that has ended does no harm. */
  readsToken?: boolean;
  /** No copy of the reply may be stored, so the call itself makes a repeat harmless. */
  secretReply?: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without one, the call answers 204. */
  reply?: z.ZodType;
  /** In bytes, where the usual limit is too small. */
  bodyLimit?: number;
}

export const defineEndpoints = <const Group extends Record<string, Endpoint>>(group: Group) =>
  group;

type Part = "params" | "query" | "body";

/** What a caller passes. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** What the server's handler receives, with defaults filled in. */
export type ParsedRequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E["reply"]>
  : void;

export const fillPath = (path: string, params: Record<string, unknown> = {}) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));

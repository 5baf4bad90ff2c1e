import rateLimit from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Endpoint } from "../../core/contracts/endpoint";
import { Refusal, errorReplySchema } from "../../core/contracts/errors";
import { type Caller, authenticate, signInRequired } from "../accounts/sessions";
import type { Context } from "../context";
import { limits } from "../limits";
import type { Route } from "./route";
import { serializeReply } from "./sharedReplies";

declare module "fastify" {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const tooManyRequests = () => new Refusal("rateLimited", "Too many requests. Wait a minute.");

function schemaOf({ summary, path, auth, params, query, body, reply }: Endpoint) {
  const bearer = { bearer: [] };
  return {
    summary,
    tags: [path.split("/")[1] ?? ""],
    security: { none: [], optional: [{}, bearer], required: [bearer] }[auth],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(reply ? { 200: reply } : { 204: z.null() }), "4xx": errorReplySchema },
  };
}

/** Clients label a missing body in all sorts of ways, and mean the same by each. */
async function ignoreTypeOfEmptyBody({ headers }: FastifyRequest) {
  if (!headers["transfer-encoding"] && !Number(headers["content-length"])) {
    delete headers["content-type"];
  }
}

export async function serveApi(app: FastifyInstance, context: Context, routes: Route[]) {
  app.decorateRequest("caller", null);
  app.addHook("onRequest", ignoreTypeOfEmptyBody);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (data) =>
        serializeReply(schema, data),
  );

  await app.register(rateLimit, {
    max: limits.requestsPerAddressPerMinute,
    timeWindow: "1 minute",
    errorResponseBuilder: tooManyRequests,
  });
  const accountRate = app.createRateLimit({
    max: limits.requestsPerAccountPerMinute,
    timeWindow: "1 minute",
    keyGenerator: (request) => request.caller?.id ?? "",
  });

  async function identify(request: FastifyRequest, { auth }: Endpoint) {
    if (auth === "none") return;
    const token = request.headers.authorization?.replace(/^Bearer\s+/i, "");
    if (!token) {
      if (auth === "required") throw signInRequired();
      return;
    }
    request.caller = await authenticate(context, token);
    const rate = await accountRate(request);
    if (!rate.isAllowed && rate.isExceeded) throw tooManyRequests();
  }

  for (const { endpoint, run } of routes) {
    app.route({
      method: endpoint.method,
      url: `/api${endpoint.path}`,
      schema: schemaOf(endpoint),
      bodyLimit: endpoint.bodyLimit,
      preParsing: async (request) => identify(request, endpoint),
      preValidation: async (request) => void (request.body ??= {}),
      async handler({ caller, params, query, body, ip, headers }, reply) {
        const result = await run({ context, user: caller, params, query, body, address: ip });
        reply.header("cache-control", "no-store");
        if (!endpoint.reply) return reply.status(204).send();
        const ready = context.shared.bodiesOf(result);
        if (!ready) return result;
        reply.type("application/json; charset=utf-8");
        if (!/\bgzip\b(?!;)/.test(String(headers["accept-encoding"]))) return ready.plain;
        reply.headers({ "content-encoding": "gzip", vary: "accept-encoding" });
        return ready.gzipped;
      },
    });
  }
}

import type { FastifyInstance } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import type { Endpoint } from "../../core/contracts/endpoint";
import { errorReplySchema } from "../../core/contracts/errors";
import type { Context } from "../context";
import { acceptJsonBodies, checkBody } from "./bodies";
import { bearerOf, guardRequests } from "./gate";
import { runOnce } from "./repeats";
import type { Route } from "./route";
import { serializeReply } from "./sharedReplies";

function schemaOf({ summary, path, auth, allowed, params, query, body, reply }: Endpoint) {
  const bearer = { bearer: [] };
  return {
    summary,
    ...(allowed && { description: `Allowed: ${allowed.join(", or ")}.` }),
    tags: [path.split("/")[1] ?? ""],
    security: { none: [], optional: [{}, bearer], required: [bearer] }[auth],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(reply ? { 200: reply } : { 204: z.null() }), "4xx": errorReplySchema },
  };
}

export async function serveApi(app: FastifyInstance, context: Context, routes: Route[]) {
  acceptJsonBodies(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (data) =>
        serializeReply(schema, data),
  );

  await guardRequests(app, context);

  for (const { endpoint, run } of routes) {
    app.route({
      method: endpoint.method,
      url: `/api${endpoint.path}`,
      schema: schemaOf(endpoint),
      bodyLimit: endpoint.bodyLimit,
      config: { auth: endpoint.auth },
      preValidation: checkBody,
      async handler({ caller, params, query, body, ip, headers }, reply) {
        const request = { params, query, body };
        const key = headers["idempotency-key"] as string | undefined;
        const runIn = (context: Context) =>
          run({
            context,
            user: caller,
            address: ip,
            bearer: bearerOf(headers),
            repeatKey: key || undefined,
            ...request,
          });
        const result = await (key !== undefined &&
        caller &&
        endpoint.method !== "GET" &&
        !endpoint.secretReply
          ? runOnce(context, { endpoint, userId: caller.id, key, request }, runIn)
          : runIn(context));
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

import rateLimit from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Endpoint } from "../../core/contracts/endpoint";
import type { Context } from "../context";
import { type Caller, authenticate, signInRequired } from "../features/accounts/sessions";
import { limits } from "../limits";
import { RateRefusal } from "./errors";

declare module "fastify" {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    auth?: Endpoint["auth"];
  }
}

export const bearerOf = (headers: FastifyRequest["headers"]) =>
  headers.authorization?.replace(/^Bearer\s+/i, "");

async function identify(context: Context, { headers, routeOptions }: FastifyRequest) {
  const { auth = "none" } = routeOptions.config;
  const token = auth !== "none" && bearerOf(headers);
  if (token) return authenticate(context, token);
  if (auth === "required") throw signInRequired();
  return null;
}

/**
 * Identifies the caller of every request and counts it, before its body is read. A hall shares one
 * address, so nobody's flood may count against a signed-in player.
 */
export async function guardRequests(app: FastifyInstance, context: Context) {
  await app.register(rateLimit, { global: false, timeWindow: "1 minute" });
  const countForAddress = app.createRateLimit({ max: limits.requestsPerAddressPerMinute });
  const countForAccount = app.createRateLimit({
    max: limits.requestsPerAccountPerMinute,
    keyGenerator: ({ caller }) => caller?.id ?? "",
  });

  async function count(request: FastifyRequest) {
    const rate = await (request.caller ? countForAccount : countForAddress)(request);
    if (!rate.isAllowed && rate.isExceeded) {
      throw new RateRefusal("Too many requests. Wait a minute.", rate.ttl);
    }
  }

  app.decorateRequest("caller", null);
  app.addHook("preParsing", async (request) => {
    try {
      request.caller = await identify(context, request);
    } finally {
      await count(request);
    }
  });
}

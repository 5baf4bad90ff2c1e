import type { FastifyInstance } from "fastify";
import helmet from "helmet";
import { IncomingMessage, ServerResponse } from "node:http";
import { Socket } from "node:net";

/** They are the same for every reply, and Helmet would set them one by one for each. */
function helmetHeaders() {
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({
    // At a venue, phones reach a laptop over plain http.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: false,
  })(sample.req, sample, () => {});
  return { ...sample.getHeaders() };
}

export function addSecurityHeaders(app: FastifyInstance) {
  const headers = helmetHeaders();
  app.addHook("onRequest", (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}

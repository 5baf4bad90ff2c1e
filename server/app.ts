import compress from "@fastify/compress";
import cors from "@fastify/cors";
import Fastify, { type FastifyServerOptions } from "fastify";
import { type Clock, systemClock } from "./context";
import type { Store } from "./db/store";
import { withGuestScope } from "./features/accounts/guestScope";
import { withStorageLimit } from "./features/accounts/storage";
import { drawConsequences } from "./features/consequences";
import { type ListImportSource, createLocalListImport } from "./gateways/listImport";
import type { Mailer } from "./gateways/mail";
import { type PaymentGateway, createLocalPayments } from "./gateways/payment";
import { type PushGateway, createLocalPush } from "./gateways/push";
import { serveApi } from "./http/api";
import { answerWithRefusal } from "./http/errors";
import { serveOpenApi } from "./http/openapi";
import type { Route } from "./http/route";
import { addSecurityHeaders } from "./http/securityHeaders";
import { SharedReplies } from "./http/sharedReplies";
import { takeTurns } from "./http/turns";
import { serveWebApp } from "./http/webApp";
import { JobRunner } from "./jobs/runner";
import { limits } from "./limits";
import { serveLiveUpdates } from "./live/routes";
import { routes } from "./routes";

export interface AppOptions {
  store: Store;
  mailer: Mailer;
  publicUrl(): string;
  clock?: Clock;
  push?: PushGateway;
  payments?: PaymentGateway;
  listImports?: ListImportSource;
  /** The folder of the app's web build. */
  webFolder?: string;
  /** Routes that exist in the demo alone. */
  demoRoutes?: Route[];
  logger?: FastifyServerOptions["logger"];
  trustProxy?: FastifyServerOptions["trustProxy"];
}

export async function buildApp(options: AppOptions) {
  const { store, logger, trustProxy, demoRoutes } = options;
  const app = Fastify({
    logger,
    trustProxy,
    bodyLimit: limits.bodyBytes,
    requestTimeout: limits.uploadMs,
    frameworkErrors: answerWithRefusal,
  });
  const jobs = new JobRunner({
    db: store.db,
    bus: store.bus,
    assertStoreWorks: store.assertWorking,
    log: app.log,
    clock: options.clock ?? systemClock,
    mailer: options.mailer,
    push: options.push ?? createLocalPush(store),
    payments: options.payments ?? createLocalPayments(),
    listImports: options.listImports ?? createLocalListImport(),
    publicUrl: options.publicUrl,
    demo: demoRoutes !== undefined,
    shared: new SharedReplies(),
    followUps: new Set(),
    drawConsequences,
  });
  const { context } = jobs;
  app.addHook("onListen", async () => jobs.start());
  app.addHook("onClose", async () => {
    await jobs.stop();
    await Promise.all(context.followUps);
  });

  app.setErrorHandler(answerWithRefusal);
  addSecurityHeaders(app);
  // Rights come from bearer tokens and never from cookies, so any origin may call.
  await app.register(cors, { methods: ["GET", "POST", "PUT", "PATCH", "DELETE"] });
  await app.register(compress, {
    encodings: ["gzip"],
    threshold: 2048,
    globalDecompression: false,
  });
  await serveOpenApi(app);
  await serveApi(
    app,
    context,
    [...routes, ...(demoRoutes ?? [])].map(withStorageLimit).map(withGuestScope),
  );
  takeTurns(app);
  await serveLiveUpdates(app, context);
  await serveWebApp(app, options.webFolder);
  return { app, context };
}

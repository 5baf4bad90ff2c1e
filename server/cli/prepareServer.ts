import { existsSync } from "node:fs";
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import { type AppOptions, buildApp } from "../app";
import { OperatorError } from "../operatorError";
import type { Settings } from "./settings";
import { onStopRequest } from "./stopRequests";
import { addressForOthers, printWelcome } from "./welcome";

/** How long calls in flight get after a signal to stop. */
const GRACE_MS = 10_000;
/** A whole hall reconnects in the same second after an outage. */
const CONNECTION_BACKLOG = 4096;

/** The build puts the web app beside the bundled command. Run from source, there is none. */
const webFolder = fileURLToPath(new URL("web", import.meta.url));

function explain(error: NodeJS.ErrnoException, host: string, port: number) {
  if (error.code === "EADDRINUSE") return `Port ${port} is in use. Stop what uses it, or set PORT.`;
  if (error.code === "EACCES") return `This user may not open port ${port}. Set PORT above 1023.`;
  return `Can't listen on HOST ${host}: ${error.message}`;
}

/** Once open, it serves until a signal, then finishes what is in flight and closes the store. */
export async function prepareServer(
  settings: Settings,
  host: string,
  options: Omit<AppOptions, "publicUrl">,
) {
  let publicUrl = "";
  const { app, context } = await buildApp({
    ...options,
    webFolder: existsSync(webFolder) ? webFolder : undefined,
    publicUrl: () => publicUrl,
    logger: { level: settings.LOG_LEVEL },
    trustProxy: (_address, hop) => hop < settings.TRUST_PROXY,
  });

  async function stop() {
    setTimeout(() => {
      app.websocketServer.clients.forEach((socket) => socket.terminate());
      app.server.closeAllConnections();
    }, GRACE_MS).unref();
    await app.close();
    await options.store.close();
    process.exit();
  }

  return {
    context,
    async open(notes: string[]) {
      await app
        .listen({ host, port: settings.PORT, backlog: CONNECTION_BACKLOG })
        .catch((error) => {
          throw new OperatorError(explain(error, host, settings.PORT));
        });
      const { port } = app.server.address() as AddressInfo;
      publicUrl = settings.PUBLIC_URL ?? addressForOthers(host, port);
      onStopRequest(stop);
      await printWelcome(host, port, publicUrl, notes);
    },
  };
}

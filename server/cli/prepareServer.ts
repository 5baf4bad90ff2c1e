import { existsSync } from "node:fs";
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import { type AppOptions, buildApp } from "../app";
import { OperatorError } from "../operatorError";
import {
  EVERY_NETWORK,
  THIS_COMPUTER,
  addressForOthers,
  addressForSelf,
  addressToBind,
} from "./addresses";
import { detachOutput } from "./output";
import type { Settings } from "./settings";
import { onStopRequest } from "./stopRequests";
import { directionsForPhones } from "./welcome";

/** How long calls in flight get after a signal to stop. */
const GRACE_MS = 10_000;
/** A whole hall reconnects in the same second after an outage. */
const CONNECTION_BACKLOG = 4096;
const ADDRESS_CHECK_MS = 2000;

/** The build puts the web app beside the bundled command. Run from source, there is none. */
const webFolder = fileURLToPath(new URL("web", import.meta.url));

export interface ServeFlags {
  venue?: boolean;
}

function explain(error: NodeJS.ErrnoException, host: string, port: number) {
  if (error.code === "EADDRINUSE") return `Port ${port} is in use. Stop what uses it, or set PORT.`;
  if (error.code === "EACCES") return `This user may not open port ${port}. Set PORT above 1023.`;
  return `Can't listen on HOST ${host}: ${error.message}`;
}

/** Once open, it serves until a signal, then finishes what is in flight and closes the store. */
export async function prepareServer(
  settings: Settings,
  { venue }: ServeFlags,
  options: Omit<AppOptions, "publicUrl">,
) {
  const host = settings.HOST ?? (venue ? EVERY_NETWORK : THIS_COMPUTER);
  const output = detachOutput();
  let publicUrl = "";
  const { app, context } = await buildApp({
    ...options,
    webFolder: existsSync(webFolder) ? webFolder : undefined,
    publicUrl: () => publicUrl,
    logger: { level: settings.LOG_LEVEL, stream: output.logStream },
    trustProxy: (_address, hop) => hop < settings.TRUST_PROXY,
  });

  async function stop() {
    setTimeout(() => {
      app.websocketServer.clients.forEach((socket) => socket.terminate());
      app.server.closeAllConnections();
    }, GRACE_MS).unref();
    try {
      await app.close().finally(options.store.close);
      await output.exit(0);
    } catch (error) {
      console.error(error instanceof OperatorError ? error.message : error);
      await output.exit(1);
    }
  }

  /** A laptop gets another address on another network, and often on another day. */
  async function followAddress(port: number) {
    const current = addressForOthers(host, port);
    if (current === publicUrl) return;
    publicUrl = current;
    const directions = await directionsForPhones(publicUrl, host);
    console.log(["This computer's address has changed.", ...directions].join("\n"));
    // The board and the Share sheet show it too.
    (await context.bus.stage(context.db, [{ kind: "resync" }]))();
  }

  return {
    context,
    async open(notes: string[]) {
      await app
        .listen({ host: addressToBind(host), port: settings.PORT, backlog: CONNECTION_BACKLOG })
        .catch(async (error) => {
          await options.store.close();
          throw new OperatorError(explain(error, host, settings.PORT));
        });
      const { port } = app.server.address() as AddressInfo;
      const url = addressForSelf(host, port);
      publicUrl = settings.PUBLIC_URL ?? addressForOthers(host, port);
      const askToStop = onStopRequest(stop);
      const directions = await directionsForPhones(publicUrl, host, settings.TRUST_PROXY > 0);
      console.log([`Tournament Manager is running at ${url}`, ...directions, ...notes].join("\n"));
      if (!settings.PUBLIC_URL) context.jobs.keepDoing(ADDRESS_CHECK_MS, () => followAddress(port));
      return { url, askToStop };
    },
  };
}

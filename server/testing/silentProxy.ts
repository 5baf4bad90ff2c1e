import { once } from "node:events";
import { type AddressInfo, type Socket, connect, createServer } from "node:net";
import type { TestContext } from "node:test";

interface Line {
  ends: Socket[];
  listens: boolean;
  silent: boolean;
}

/** Stands before a database on loopback. A silenced connection passes nothing, not even its end. */
export async function useSilentProxy(test: TestContext, databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port), allowHalfOpen: true };
  const lines: Line[] = [];
  let trigger: string | undefined;

  const proxy = createServer({ allowHalfOpen: true }, (client) => {
    const database = connect(target);
    const line: Line = { ends: [client, database], listens: false, silent: false };
    lines.push(line);
    client.on("data", (data) => {
      line.listens ||= data.includes("listen ");
      line.silent ||= trigger !== undefined && data.includes(trigger);
    });
    for (const [from, to] of [
      [client, database],
      [database, client],
    ] as const) {
      from.setNoDelay();
      from.on("data", (data) => line.silent || to.write(data));
      from.on("end", () => line.silent || to.end());
      from.on("error", () => line.silent || to.destroy());
    }
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");
  test.after(() => {
    lines.flatMap(({ ends }) => ends).forEach((socket) => socket.destroy());
    proxy.close();
  });

  url.port = String((proxy.address() as AddressInfo).port);
  return {
    url: url.href,
    /** Any connection, open or new, goes silent for good as it sends this text. */
    silenceAt: (text: string) => (trigger = text),
    silenceListeners: () => lines.forEach((line) => (line.silent ||= line.listens)),
    silenceAll() {
      trigger = "";
      for (const line of lines) line.silent = true;
    },
    /** New connections work again, as after a failover. */
    heal: () => (trigger = undefined),
  };
}

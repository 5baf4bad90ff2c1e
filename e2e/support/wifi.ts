import { once } from "node:events";
import { type IncomingMessage, type ServerResponse, createServer, request } from "node:http";
import { type AddressInfo, connect } from "node:net";
import type { Duplex } from "node:stream";
import { buffer } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

export const WRITES = /^(POST|PUT|PATCH|DELETE) /;
export const READS = /^GET /;
export const SOCKET = /^SOCKET /;

type FaultKind = "cut" | "hang" | "holdReplies" | "loseReplies" | "fail" | "delay";

/** What a fault strikes. Without one, it strikes every call and the socket until `heal`. */
export interface Reach {
  /** Matched against lines such as "POST /api/matches/1/score" and "SOCKET /api/live". */
  only?: RegExp;
  /** The fault ends after this many calls. It then spares the socket. */
  times?: number;
}

interface Fault extends Reach {
  kind: FaultKind;
  ms?: number;
}

export interface Call {
  line: string;
  headers: IncomingMessage["headers"];
  body: string;
  fault?: FaultKind;
  /** The server's answer, even if the device never got it. Absent if the call never arrived. */
  reply?: { status: number; body: string };
  delivered: boolean;
}

const INTERNAL_ERROR = { error: { code: "internal", message: "The server had a problem." } };

/**
 * Chromium silently repeats a call whose connection dies before the first byte of the reply. A
 * reply that breaks off is never repeated, so the app sees the failure.
 */
function breakOff(response: ServerResponse) {
  response.writeHead(200, { "content-length": 2, "cache-control": "no-store" });
  response.write("{", () => response.destroy());
}

/**
 * One device's way to a server on loopback. Faults strike calls and the socket; the app's own
 * files still load, as those of an installed app do.
 */
export class Wifi {
  /** Every call so far, in the order of sending. */
  readonly calls: Call[] = [];
  private faults: Fault[] = [];
  private readonly waiting = new Set<() => void>();
  private readonly sockets = new Map<Duplex, string>();
  private underWay = 0;
  private lastActive = Date.now();
  private readonly proxy = createServer((incoming, response) => {
    this.carryCall(incoming, response).catch(() => response.destroy());
  }).on("upgrade", (incoming, device) => this.carrySocket(incoming, device));

  private constructor(private readonly target: { host: string; port: number }) {}

  static async start(serverPort: number) {
    const wifi = new Wifi({ host: "127.0.0.1", port: serverPort });
    await once(wifi.proxy.listen(0, "127.0.0.1"), "listening");
    return wifi;
  }

  get port() {
    return (this.proxy.address() as AddressInfo).port;
  }

  /** Calls fail at once and never arrive. The socket closes. */
  cut = (reach?: Reach) => this.begin({ kind: "cut", ...reach });
  /** Nothing moves. What the device still waits for at `heal` goes on from there. */
  hang = (reach?: Reach) => this.begin({ kind: "hang", ...reach });
  /** The server acts, and its reply waits for `heal`. */
  holdReplies = (reach?: Reach) => this.begin({ kind: "holdReplies", ...reach });
  /** The server acts, and the call fails. The socket closes. */
  loseReplies = (reach?: Reach) => this.begin({ kind: "loseReplies", ...reach });
  /** Calls get a 500 and never arrive. The socket closes. */
  fail = (reach?: Reach) => this.begin({ kind: "fail", ...reach });
  /** Replies and live messages come this much later. */
  delay = (ms: number, reach?: Reach) => this.begin({ kind: "delay", ms, ...reach });

  heal() {
    this.faults = [];
    this.waiting.forEach((resume) => resume());
    this.waiting.clear();
  }

  get isHealthy() {
    return this.faults.length === 0;
  }

  get hasSocket() {
    return this.sockets.size > 0;
  }

  /** How long no call has been under way. */
  get quietMs() {
    return this.underWay > 0 ? 0 : Date.now() - this.lastActive;
  }

  async close() {
    this.sockets.forEach((_, device) => device.destroy());
    this.proxy.close().closeAllConnections();
    this.heal();
    await once(this.proxy, "close");
  }

  private begin(fault: Fault) {
    this.faults.push(fault);
    this.sockets.forEach((line, device) => this.closesSocket(line) && device.destroy());
  }

  private healed() {
    return new Promise<void>((resume) => this.waiting.add(resume));
  }

  private socketFault(line: string) {
    return this.faults.findLast(({ only, times }) => !times && (only?.test(line) ?? true));
  }

  private closesSocket(line: string) {
    return ["cut", "loseReplies", "fail"].includes(this.socketFault(line)?.kind ?? "");
  }

  private takeFault(line: string) {
    const fault = this.faults.findLast(({ only }) => only?.test(line) ?? true);
    if (fault?.times && --fault.times === 0) this.faults.splice(this.faults.indexOf(fault), 1);
    return fault;
  }

  private async forward({ method, url }: IncomingMessage, headers: Call["headers"], body: Buffer) {
    const outgoing = request({ ...this.target, method, path: url, headers, agent: false });
    const [reply] = (await once(outgoing.end(body), "response")) as [IncomingMessage];
    return { status: reply.statusCode ?? 0, headers: reply.headers, body: await buffer(reply) };
  }

  private async carryCall(incoming: IncomingMessage, response: ServerResponse) {
    const body = await buffer(incoming);
    if (!incoming.url?.startsWith("/api/")) {
      const file = await this.forward(incoming, incoming.headers, body);
      return void response.writeHead(file.status, file.headers).end(file.body);
    }

    const line = `${incoming.method} ${incoming.url}`;
    const { kind, ms } = this.takeFault(line) ?? {};
    // Uncompressed, so that a test can read what was answered.
    const { "accept-encoding": _, ...headers } = incoming.headers;
    const call: Call = { line, headers, body: String(body), fault: kind, delivered: false };
    this.calls.push(call);
    this.underWay += 1;
    const healed = (kind === "hang" || kind === "holdReplies") && this.healed();
    try {
      if (kind === "cut") return breakOff(response);
      if (kind === "fail") {
        response.writeHead(500, { "content-type": "application/json" });
        return void response.end(JSON.stringify(INTERNAL_ERROR));
      }
      if (kind === "hang") await healed;
      if (response.destroyed) return;
      const reply = await this.forward(incoming, headers, body);
      call.reply = { status: reply.status, body: String(reply.body) };
      if (kind === "loseReplies") return breakOff(response);
      if (kind === "holdReplies") await healed;
      if (kind === "delay") await sleep(ms);
      call.delivered = !response.destroyed;
      response.writeHead(reply.status, reply.headers).end(reply.body);
    } finally {
      this.underWay -= 1;
      this.lastActive = Date.now();
    }
  }

  private carrySocket({ url, headers }: IncomingMessage, device: Duplex) {
    const line = `SOCKET ${url}`;
    if (this.closesSocket(line)) return void device.destroy();
    const server = connect(this.target);
    this.sockets.set(device, line);
    const pass = (to: Duplex) => {
      let queue = Promise.resolve();
      return (chunk: Buffer | string) => {
        const { kind, ms = 0 } = this.socketFault(line) ?? {};
        const held = kind === "hang" || (kind === "holdReplies" && to === device);
        const turn = held ? this.healed() : ms > 0 && to === device && sleep(ms);
        queue = Promise.all([queue, turn]).then(() => void (to.destroyed || to.write(chunk)));
      };
    };
    const toServer = pass(server);
    const fields = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    toServer(`GET ${url} HTTP/1.1\r\n${fields.join("")}\r\n`);
    device.on("data", toServer);
    server.on("data", pass(device));
    const end = () => {
      this.sockets.delete(device);
      device.destroy();
      server.destroy();
    };
    for (const side of [device, server]) side.on("error", end).on("end", end).on("close", end);
  }
}

import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { limits } from "../limits";
import { RateRefusal } from "./errors";

/** Bodies and replies up to this size are never waited for, so a stuck upload delays no score. */
const SMALL_BYTES = 16 * 1024;
/** A call that takes longer is waiting for something else, such as a gateway. */
const TURN_MS = 1000;

type Resource = "calls" | "bodyBytes" | "replyBytes";

/** What one caller has of the server, and their calls that wait for more. */
class Share {
  private readonly held: Record<Resource, number> = { calls: 0, bodyBytes: 0, replyBytes: 0 };
  private readonly waiting = { toUpload: [] as (() => void)[], toRun: [] as (() => void)[] };
  private resting = false;

  constructor(private readonly onIdle: () => void) {}

  /** `begin` runs at the very moment of admission, so what it holds counts against the next. */
  wait(stage: keyof Share["waiting"], begin: () => void) {
    if (this.waiting[stage].length >= limits.waitingCallsPerCaller) {
      throw new RateRefusal("Too many requests at once. Wait for their answers.", TURN_MS);
    }
    return new Promise<void>((resolve) => {
      this.waiting[stage].push(() => resolve(begin()));
      this.admit();
    });
  }

  /** Returns its release, which may be called more than once. */
  hold(resource: Resource, amount: number, atMostMs: number) {
    let held = amount;
    const release = () => {
      clearTimeout(limit);
      this.held[resource] -= held;
      if (held > 0) this.admit();
      held = 0;
    };
    const limit = setTimeout(release, atMostMs).unref();
    this.held[resource] += amount;
    return release;
  }

  private admit() {
    if (this.resting) return;
    const { held, waiting } = this;
    const mayRun = held.calls < limits.callsPerCaller && held.replyBytes < limits.bytesPerCaller;
    const next =
      (mayRun && waiting.toRun.shift()) ||
      (held.bodyBytes < limits.bytesPerCaller && waiting.toUpload.shift());
    if (!next) {
      if (held.calls + held.bodyBytes + held.replyBytes === 0) this.onIdle();
      return;
    }
    // Everybody else's calls are heard before this caller's next.
    this.resting = true;
    setImmediate(() => {
      this.resting = false;
      this.admit();
    });
    next();
  }
}

/**
 * Keeps one caller's many calls from holding up others, or from filling the memory: they begin one
 * at a time, and wait while too much of their bodies or unread replies is held. An address's
 * visitors are one caller. Add this after the hook that identifies the caller.
 */
export function takeTurns(app: FastifyInstance) {
  const shares = new Map<string, Share>();
  const releases = new WeakMap<FastifyRequest, (() => void)[]>();

  function shareOf({ caller, ip }: FastifyRequest) {
    const key = caller?.id ?? ip;
    const known = shares.get(key);
    if (known) return known;
    const share: Share = new Share(() => shares.get(key) === share && shares.delete(key));
    shares.set(key, share);
    return share;
  }

  // Signing in is cheap, and must work whatever other visitors in the hall do.
  const takesTurns = ({ routeOptions }: FastifyRequest) =>
    (routeOptions.config.auth ?? "none") !== "none";

  function waitAndHold(
    request: FastifyRequest,
    stage: Parameters<Share["wait"]>[0],
    ...hold: Parameters<Share["hold"]>
  ) {
    const share = shareOf(request);
    return share.wait(stage, () => {
      releases.set(request, [...(releases.get(request) ?? []), share.hold(...hold)]);
    });
  }
  const release = (request: FastifyRequest) => releases.get(request)?.forEach((free) => free());

  app.addHook("preParsing", async (request, reply) => {
    const { headers, routeOptions, socket } = request;
    const most = routeOptions.bodyLimit;
    const bytes = headers["transfer-encoding"] ? most : Number(headers["content-length"] ?? 0);
    if (!takesTurns(request) || bytes <= SMALL_BYTES || bytes > most) return;
    await waitAndHold(request, "toUpload", "bodyBytes", bytes, limits.uploadMs);
    if (socket.destroyed) release(request);
    else reply.raw.once("close", () => request.body === undefined && release(request));
  });

  app.addHook("preValidation", async (request) => {
    if (takesTurns(request)) await waitAndHold(request, "toRun", "calls", 1, TURN_MS);
  });

  function holdUntilRead(request: FastifyRequest, { raw }: FastifyReply, bytes: number) {
    if (bytes <= SMALL_BYTES || request.socket.destroyed) return;
    raw.once("close", shareOf(request).hold("replyBytes", bytes, limits.uploadMs));
    raw.setTimeout(limits.uploadMs, () => raw.destroy());
  }

  app.addHook("onSend", (request, reply, payload, done) => {
    if (takesTurns(request)) {
      holdUntilRead(request, reply, (payload as string | Buffer | undefined)?.length ?? 0);
      release(request);
    }
    done();
  });
}

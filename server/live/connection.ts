import type { WebSocket } from "@fastify/websocket";
import { Refusal } from "../../core/contracts/errors";
import {
  type ClientFrame,
  type ServerFrame,
  type Topic,
  clientFrameSchema,
} from "../../core/contracts/live";
import type { Context } from "../context";
import { invalidInput, toRefusal } from "../http/errors";
import { limits } from "../limits";
import { admit } from "./admission";
import { type Hub, encodeFrame } from "./hub";
import { type Follower, Subscription } from "./subscription";

const POLICY_VIOLATION = 1008;
const IDLE_BEATS = 2;
export const BEATS_BETWEEN_CHECKS = 120;

const keyOf = ({ account, roundId, tournamentId }: Topic) =>
  account ? "account" : (roundId ?? tournamentId ?? "");

function readFrame(text: string): ClientFrame {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new Refusal("invalid", "A message must be JSON.");
  }
  const parsed = clientFrameSchema.safeParse(json);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw invalidInput(issue?.path.join(".") || "message", issue?.message);
}

/** One socket: its subscriptions, and the limits on what it may send and leave unread. */
export class Connection implements Follower {
  private readonly subscriptions = new Map<string, Subscription>();
  /** Frames are answered in order, so that an unsubscribe never overtakes its subscribe. */
  private queue = Promise.resolve();
  private framesThisBeat = 0;
  private heard = true;
  private beats = 0;
  private idleBeats = 0;

  constructor(
    private readonly socket: WebSocket,
    readonly send: Follower["send"],
    private readonly context: Context,
    private readonly hub: Hub,
  ) {
    socket.on("pong", () => (this.heard = true));
    socket.on("close", () => this.subscriptions.forEach((each) => hub.remove(each)));
    socket.on("message", (data) => {
      if (++this.framesThisBeat > limits.socketFramesPerHeartbeat) {
        return socket.close(POLICY_VIOLATION, "Too many messages.");
      }
      void this.enqueue({}, () => this.answer(readFrame(String(data))));
    });
  }

  /** Drops a socket that left the previous ping unanswered, or that only takes up room. */
  heartbeat() {
    const idle = this.subscriptions.size === 0 && this.framesThisBeat === 0;
    this.idleBeats = idle ? this.idleBeats + 1 : 0;
    if (!this.heard || this.idleBeats >= IDLE_BEATS) return this.socket.terminate();
    this.heard = false;
    this.framesThisBeat = 0;
    this.socket.ping();
    // A sign-in runs out without anyone taking it away.
    if (++this.beats % BEATS_BETWEEN_CHECKS === 0) {
      this.subscriptions.forEach((subscription) => void subscription.recheck());
    }
  }

  recheck(subscription: Subscription) {
    const { topic, token } = subscription;
    return this.enqueue(topic, async () => {
      const stillStands = this.subscriptions.get(keyOf(topic)) === subscription;
      if (stillStands) await admit(this.context, topic, token);
    });
  }

  private reply(frame: ServerFrame) {
    this.send(encodeFrame(frame));
  }

  private enqueue(topic: Topic, step: () => Promise<void>) {
    this.queue = this.queue.then(step).catch((error: unknown) => this.refuse(topic, error));
    return this.queue;
  }

  private refuse(topic: Topic, error: unknown) {
    this.unsubscribe(topic);
    this.reply({ ...topic, type: "error", error: toRefusal(error, this.context.log).toJSON() });
  }

  private async answer(frame: ClientFrame) {
    if (frame.type === "ping") return this.reply({ type: "pong", serverTime: this.serverTime() });
    if (frame.type === "unsubscribe") return this.unsubscribe(frame);
    const { type, token, ...topic } = frame;
    await this.subscribe(topic, token).catch((error: unknown) => this.refuse(topic, error));
  }

  private async subscribe(topic: Topic, token: string | null | undefined) {
    const { revocations } = this.hub;
    const admitted = await admit(this.context, topic, token);
    this.unsubscribe(topic);
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (this.subscriptions.size >= limits.subscriptionsPerSocket) {
      throw new Refusal(
        "rateLimited",
        `A socket follows at most ${limits.subscriptionsPerSocket} topics.`,
      );
    }
    const subscription = new Subscription(this, topic, token, admitted);
    this.subscriptions.set(keyOf(topic), subscription);
    this.hub.add(subscription);
    const { sequence } = admitted;
    this.reply({ type: "subscribed", sequence, serverTime: this.serverTime(), ...topic });
    // The hub could not yet ask this subscription about a right lost while it was being admitted.
    if (this.hub.revocations !== revocations) void subscription.recheck();
  }

  private unsubscribe(topic: Topic) {
    const subscription = this.subscriptions.get(keyOf(topic));
    if (subscription) this.hub.remove(subscription);
    this.subscriptions.delete(keyOf(topic));
  }

  private serverTime() {
    return this.context.clock.now().toISOString();
  }
}

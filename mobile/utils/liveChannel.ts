import { statusOfError } from "../../core/contracts/errors";
import type { LiveMessage, ServerFrame, Topic } from "../../core/contracts/live";
import { type SocketLine, openSocketLine } from "./socketLine";

export type ConnectionStatus = "connecting" | "live" | "reconnecting" | "offline";

export type HeardMessage = LiveMessage & Pick<ServerFrame, "tournamentId">;

export interface ChannelOptions {
  url: string;
  token: string | null;
  /** Each new socket sends nothing but pings until `check` has resolved. */
  identity?: { check(): Promise<void>; doubt(): void };
  onMessage(message: HeardMessage): void;
  /** Messages may have been missed, about this tournament or else about anything. */
  onStale(tournamentId?: string): void;
  onStatus(status: ConnectionStatus): void;
}

interface Following {
  topic: Topic;
  state: "asked" | "subscribed" | "refused";
  /** The tournament's latest broadcast that has been heard. */
  sequence?: number;
}

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 8_000;
const FAILURES_WHEN_OFFLINE = 3;

/** Doubles with each failure. The jitter keeps a whole hall from returning in the same instant. */
export const retryDelayMs = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

export const topicKey = ({ tournamentId }: Topic) => tournamentId ?? "account";

/** Keeps a set of topics subscribed on one server, as one user, through any number of sockets. */
export class LiveChannel {
  private readonly followed = new Map<string, Following>();
  private line?: SocketLine;
  private retry?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private live = false;
  private trusted = false;

  constructor(private readonly options: ChannelOptions) {
    this.connect();
  }

  add(topic: Topic) {
    this.followed.set(topicKey(topic), { topic, state: "asked" });
    this.subscribe(topic);
  }

  remove(topic: Topic) {
    this.followed.delete(topicKey(topic));
    this.line?.send({ type: "unsubscribe", ...topic });
  }

  /** The app or the network is back: skips the wait, or checks that the socket outlived the pause. */
  wake() {
    if (this.line) this.line.ping();
    else this.connect();
  }

  /** The device has no network. Retries go on, since a server on the device itself needs none. */
  interrupt() {
    this.failures = Math.max(this.failures, FAILURES_WHEN_OFFLINE);
    this.reconnectLater();
  }

  close() {
    clearTimeout(this.retry);
    this.line?.close();
    this.line = undefined;
    this.live = this.trusted = false;
  }

  private connect() {
    this.close();
    this.line = openSocketLine(this.options.url, {
      onOpen: () => void this.subscribeOnceTrusted(),
      onFrame: (frame) => this.trusted && this.receive(frame),
      onLost: () => this.reconnectLater(),
    });
  }

  private async subscribeOnceTrusted() {
    const { line, options } = this;
    try {
      if (options.identity) await options.identity.check();
    } catch {
      if (this.line === line) this.reconnectLater();
      return;
    }
    if (this.line !== line) return;
    this.trusted = true;
    this.followed.forEach(({ topic }) => this.add(topic));
    // The first pong may have come too early to count.
    line?.ping();
  }

  private async checkAgain() {
    this.options.identity?.doubt();
    await this.options.identity?.check().catch(() => {});
  }

  private reconnectLater() {
    this.close();
    this.options.identity?.doubt();
    this.failures += 1;
    this.options.onStatus(this.failures < FAILURES_WHEN_OFFLINE ? "reconnecting" : "offline");
    this.retry = setTimeout(() => this.connect(), retryDelayMs(this.failures));
  }

  private subscribe(topic: Topic) {
    if (this.trusted) this.line?.send({ type: "subscribe", ...topic, token: this.options.token });
  }

  private receive(frame: ServerFrame) {
    const following = this.followed.get(topicKey(frame));
    switch (frame.type) {
      case "pong":
        // A right may have been granted since, by an invitation for example.
        this.followed.forEach(({ topic, state }) => state === "refused" && this.subscribe(topic));
        return this.goLiveOnceAnswered();
      case "subscribed":
        return following && this.settle(following, "subscribed", frame.sequence);
      case "error":
        if (statusOfError[frame.error.code] >= 500) return this.reconnectLater();
        return following && following.state !== "refused" && this.settle(following, "refused");
      case "resync":
        // It may be a restore, which the proof tells of.
        if (!frame.tournamentId) void this.checkAgain();
        return this.options.onStale(frame.tournamentId);
      default:
        this.options.onMessage(frame);
        return following && this.checkForGap(following, frame.sequence);
    }
  }

  /** What was fetched before a subscription began may already be out of date. */
  private settle(following: Following, state: Following["state"], sequence?: number) {
    Object.assign(following, { state, sequence });
    if (this.live) this.options.onStale(following.topic.tournamentId);
    else this.goLiveOnceAnswered();
  }

  private goLiveOnceAnswered() {
    if (this.live || [...this.followed.values()].some(({ state }) => state === "asked")) return;
    const mayHaveMissed = this.followed.size > 0 || this.failures > 0;
    this.live = true;
    this.failures = 0;
    this.options.onStatus("live");
    if (mayHaveMissed) this.options.onStale();
  }

  private checkForGap(following: Following, sequence: number | undefined) {
    const last = following.sequence;
    if (sequence === undefined || last === undefined || sequence <= last) return;
    following.sequence = sequence;
    if (sequence > last + 1) this.options.onStale(following.topic.tournamentId);
  }
}

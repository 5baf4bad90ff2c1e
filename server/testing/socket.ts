import { once } from "node:events";
import WebSocket from "ws";
import { type ServerFrame, type Topic, parseServerFrame } from "../../core/contracts/live";

const PATIENCE_MS = 20_000;

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

export class TestSocket {
  /** What has arrived and has not been taken by `next`. */
  readonly frames: ServerFrame[] = [];

  private constructor(
    readonly socket: WebSocket,
    private readonly token?: string,
  ) {
    socket.on("message", (data) => this.frames.push(parseServerFrame(JSON.parse(String(data)))));
  }

  static async open(baseUrl: string, token?: string) {
    const opened = new TestSocket(
      new WebSocket(`${baseUrl.replace("http", "ws")}/api/live`),
      token,
    );
    await once(opened.socket, "open");
    return opened;
  }

  /** Takes the earliest frame of one of these types, waiting for it if need be. */
  async next<Type extends ServerFrame["type"]>(...types: Type[]): Promise<FrameOf<Type>> {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const index = this.frames.findIndex(({ type }) => types.includes(type as Type));
      if (index >= 0) return this.frames.splice(index, 1)[0] as FrameOf<Type>;
      await once(this.socket, "message", { signal }).catch(() => {
        throw new Error(`No ${types.join(" or ")} message arrived.`);
      });
    }
  }

  subscribe(topic: Topic) {
    this.socket.send(JSON.stringify({ type: "subscribe", ...topic, token: this.token }));
    return this.next("subscribed", "error");
  }

  /** Returns once everything that the server has sent so far is in `frames`. */
  async drain() {
    this.socket.send(JSON.stringify({ type: "ping" }));
    await this.next("pong");
    return this.frames;
  }
}

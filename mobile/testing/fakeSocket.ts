import type { ClientFrame, ServerFrame } from "../../core/contracts/live";

/** Takes the place of `WebSocket`, so that a test can play the server's part. */
export class FakeSocket {
  static readonly OPEN = 1;
  static made: FakeSocket[] = [];

  static install() {
    FakeSocket.made = [];
    Object.assign(globalThis, { WebSocket: FakeSocket });
  }

  static get latest() {
    const socket = FakeSocket.made.at(-1);
    if (!socket) throw new Error("No socket has been opened.");
    return socket;
  }

  readonly sent: ClientFrame[] = [];
  readyState = 0;
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (event: { data: string }) => void;

  constructor(readonly url: string) {
    FakeSocket.made.push(this);
  }

  send(text: string) {
    this.sent.push(JSON.parse(text) as ClientFrame);
  }

  close() {
    this.readyState = 3;
    this.onclose?.();
  }

  say(frame: ServerFrame) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  /** Opens, and answers the first ping and each subscription. */
  accept(serverTime = new Date().toISOString()) {
    this.readyState = FakeSocket.OPEN;
    this.onopen?.();
    for (const frame of [...this.sent]) {
      if (frame.type === "ping") this.say({ type: "pong", serverTime });
      else this.say({ ...frame, type: "subscribed", serverTime, sequence: 10 });
    }
  }
}

import type { Writable } from "node:stream";
import { Sender, type WebSocket } from "ws";
import { limits } from "../limits";

// Writing is most of what a busy server does. So a message is framed once for its whole audience,
// and all that a socket is owed leaves in one write.

const TEXT_FRAME = { fin: true, opcode: 1, mask: false, readOnly: true, rsv1: false };

/** A run of messages. Sockets that are owed the same run share its bytes. */
class Batch {
  private longer?: Map<Buffer, Batch>;
  private joined?: Buffer;

  constructor(
    private readonly earlier?: Batch,
    private readonly frame: Buffer[] = [],
  ) {}

  with(message: Buffer) {
    let batch = (this.longer ??= new Map<Buffer, Batch>()).get(message);
    if (!batch) {
      batch = new Batch(this, Sender.frame(message, TEXT_FRAME));
      this.longer.set(message, batch);
    }
    return batch;
  }

  bytes() {
    if (this.joined) return this.joined;
    const frames = [this.frame];
    for (let batch = this.earlier; batch; batch = batch.earlier) frames.push(batch.frame);
    return (this.joined = Buffer.concat(frames.reverse().flat()));
  }
}

let emptyBatch = new Batch();

/** The sockets that are written to at one moment. */
export class Delivery {
  isOpen = true;
  readonly writes: (() => void)[] = [];

  constructor(schedule: (leave: () => void) => void) {
    schedule(() => {
      this.isOpen = false;
      emptyBatch = new Batch();
      for (const write of this.writes.splice(0)) write();
    });
  }
}

let thisTurn: Delivery | undefined;
const atOnce = () => (thisTurn?.isOpen ? thisTurn : (thisTurn = new Delivery(setImmediate)));

/**
 * Gives a function that sends to one socket, and drops the socket once too much lies unread.
 * A message takes along all earlier ones that still wait, so their order holds.
 */
export function frameWriter(socket: WebSocket, stream: Writable) {
  let owed: Batch | undefined;
  let joined: Delivery | undefined;

  function write() {
    if (!owed) return;
    if (stream.writableLength > limits.socketBacklogBytes) socket.terminate();
    else if (socket.readyState === socket.OPEN) stream.write(owed.bytes());
    owed = undefined;
  }

  return (message: Buffer, delivery = atOnce()) => {
    if (joined !== delivery) (joined = delivery).writes.push(write);
    owed = (owed ?? emptyBatch).with(message);
  };
}

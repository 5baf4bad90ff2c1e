import type { Writable } from "node:stream";
import { Sender, type WebSocket } from "ws";
import { limits } from "../limits";

// Writing is most of what a busy server does. So a message is framed once for its whole audience,
// and all that a socket is owed in one turn of the event loop leaves in one write.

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
let writes: (() => void)[] = [];

function flush() {
  const due = writes;
  writes = [];
  emptyBatch = new Batch();
  for (const write of due) write();
}

/** Gives a function that sends to one socket, and drops the socket once too much lies unread. */
export function frameWriter(socket: WebSocket, stream: Writable) {
  let owed: Batch | undefined;

  function write() {
    if (stream.writableLength > limits.socketBacklogBytes) socket.terminate();
    else if (owed && socket.readyState === socket.OPEN) stream.write(owed.bytes());
    owed = undefined;
  }

  return (message: Buffer) => {
    if (!owed && writes.push(write) === 1) setImmediate(flush);
    owed = (owed ?? emptyBatch).with(message);
  };
}

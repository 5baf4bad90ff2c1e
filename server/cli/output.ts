import { Console } from "node:console";
import { write } from "node:fs";
import { Writable } from "node:stream";
import { setTimeout as pause } from "node:timers/promises";
import { promisify } from "node:util";

// Node writes to a terminal on the main thread, so Ctrl-S would freeze the server. And when the
// terminal or a pipe has closed, an unheard error would end it.

/** Beyond this the oldest lines give way, since the newest sign-in code is the one that works. */
const WAITING_BYTES = 1024 * 1024;
const RETRY_MS = 20;
const LAST_WORDS_MS = 2000;

const writeInBackground = promisify(write);

async function writeAll(fd: 1 | 2, text: Buffer) {
  while (text.length > 0) {
    try {
      text = text.subarray((await writeInBackground(fd, text)).bytesWritten);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "EAGAIN") return;
      await pause(RETRY_MS);
    }
  }
}

class Output extends Writable {
  /** Settles when all so far is written. */
  written = Promise.resolve();
  private waiting: Buffer[] = [];
  private waitingBytes = 0;

  constructor(private readonly fd: 1 | 2) {
    super();
  }

  override _write(text: Buffer, _encoding: string, done: () => void) {
    if (this.waiting.push(text) === 1) this.written = this.written.then(() => this.writeWaiting());
    this.waitingBytes += text.length;
    while (this.waitingBytes > WAITING_BYTES && this.waiting.length > 1) {
      this.waitingBytes -= this.waiting.shift()?.length ?? 0;
    }
    done();
  }

  private writeWaiting() {
    this.waitingBytes = 0;
    return writeAll(this.fd, Buffer.concat(this.waiting.splice(0)));
  }
}

function outputFor(standard: NodeJS.WriteStream & { fd: 1 | 2 }) {
  standard.on("error", () => {});
  // A Windows console shows UTF-8 only through Node's own stream.
  return process.platform === "win32" && standard.isTTY ? standard : new Output(standard.fd);
}

/** From now on, neither `console` nor the log's stream can stop or stall this process. */
export function detachOutput() {
  const [stdout, stderr] = [outputFor(process.stdout), outputFor(process.stderr)];
  globalThis.console = new Console({ stdout, stderr });
  return {
    logStream: stdout,
    async exit(status: number) {
      const written = Promise.all(
        [stdout, stderr].filter((each) => each instanceof Output).map((each) => each.written),
      );
      if (await Promise.race([written, pause(LAST_WORDS_MS)])) process.exit(status);
      // An orderly exit would wait for the thread that is stuck writing.
      process.kill(process.pid, "SIGKILL");
    },
  };
}

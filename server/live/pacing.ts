import { Delivery } from "./wire";

/** Leaves half of the 250 ms in which a tap should be on every phone. */
export const PACE_MS = 120;
/** Frames a second. Writing so many takes about a tenth of a core. */
export const BUSY_RATE = 5000;
const SECOND_MS = 1000;

/** Counts frames, and forgets them over about a second. */
class Rate {
  private frames = 0;
  private at = 0;

  add(frames: number, now: number) {
    this.frames = this.frames * Math.exp((this.at - now) / SECOND_MS) + frames;
    this.at = now;
    return this.frames;
  }
}

/**
 * A write to a socket costs the same for one message as for several. So while other events keep the
 * process busy, a hall's news of its tables waits a moment and leaves together. An event that has
 * the server to itself never waits, however large it is.
 */
export class Pacing {
  private readonly total = new Rate();
  private readonly halls = new WeakMap<object, { rate: Rate; delivery?: Delivery }>();

  /** What to send these frames with, unless they are to leave at once. */
  deliveryFor(followers: object, frames: number) {
    let hall = this.halls.get(followers);
    if (!hall) this.halls.set(followers, (hall = { rate: new Rate() }));
    const now = performance.now();
    const ofOthers = this.total.add(frames, now) - hall.rate.add(frames, now);
    if (hall.delivery?.isOpen) return hall.delivery;
    if (ofOthers < BUSY_RATE) return undefined;
    return (hall.delivery = new Delivery((leave) => setTimeout(leave, PACE_MS)));
  }
}

import type { Topic } from "../../core/contracts/live";
import type { Admission } from "./admission";

export interface Follower {
  send(frame: Buffer): void;
  /** Ends the subscription if its right is gone. */
  recheck(subscription: Subscription): Promise<void>;
}

/** One socket's following of one topic. */
export class Subscription {
  private checksUnderWay = 0;
  private held: Buffer[] = [];
  private ended = false;

  constructor(
    readonly follower: Follower,
    readonly topic: Topic,
    readonly token: string | null | undefined,
    readonly admitted: Admission,
  ) {}

  send(frame: Buffer) {
    if (this.checksUnderWay > 0) this.held.push(frame);
    else if (!this.ended) this.follower.send(frame);
  }

  /** Frames wait for the verdict, so that none reaches someone who has just lost the right. */
  async recheck() {
    this.checksUnderWay += 1;
    await this.follower.recheck(this);
    this.checksUnderWay -= 1;
    for (const frame of this.held.splice(0)) this.send(frame);
  }

  end() {
    this.ended = true;
  }
}

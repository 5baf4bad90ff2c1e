import { type LiveMessage, type Topic, parseServerFrame } from "../../core/contracts/live";
import type { Envelope } from "./bus";

export interface Follower {
  send(frame: Buffer): void;
}

export interface Subscription {
  follower: Follower;
  topic: Topic;
  userId?: string;
  tournamentId?: string;
  /** Ends the subscription if its right is gone. */
  recheck(): void;
}

export const encodeFrame = (frame: unknown) => Buffer.from(JSON.stringify(parseServerFrame(frame)));

/** Subscriptions grouped by a key that some of them lack. */
class Index {
  private readonly groups = new Map<string | undefined, Set<Subscription>>();

  add(key: string | undefined, subscription: Subscription) {
    if (key) this.groups.set(key, this.get(key).add(subscription));
  }
  remove(key: string | undefined, subscription: Subscription) {
    const group = this.get(key);
    if (group.delete(subscription) && group.size === 0) this.groups.delete(key);
  }
  get(key: string | undefined) {
    return this.groups.get(key) ?? new Set<Subscription>();
  }
}

function sendOnce(subscriptions: Iterable<Subscription>, frame: unknown) {
  const followers = new Set<Follower>();
  for (const { follower } of subscriptions) followers.add(follower);
  if (followers.size === 0) return;
  const encoded = encodeFrame(frame);
  for (const follower of followers) follower.send(encoded);
}

/** A follower of one round is spared the matches of the others. */
const concerns = ({ roundId }: Topic, message: LiveMessage) =>
  !roundId || !("match" in message) || message.match.roundId === roundId;

/** Knows who follows what in this process, and hands each envelope to its audience. */
export class Hub {
  private readonly all = new Set<Subscription>();
  private readonly byTournament = new Index();
  private readonly byUser = new Index();

  add(subscription: Subscription) {
    this.all.add(subscription);
    this.byTournament.add(subscription.tournamentId, subscription);
    this.byUser.add(subscription.userId, subscription);
  }

  remove(subscription: Subscription) {
    this.all.delete(subscription);
    this.byTournament.remove(subscription.tournamentId, subscription);
    this.byUser.remove(subscription.userId, subscription);
  }

  deliver(envelope: Envelope) {
    switch (envelope.kind) {
      case "broadcast": {
        const { tournamentId, sequence, message } = envelope;
        const audience = [...this.byTournament.get(tournamentId)].filter(({ topic }) =>
          concerns(topic, message),
        );
        return sendOnce(audience, { ...message, tournamentId, sequence });
      }
      case "direct": {
        const { tournamentId, userIds, message } = envelope;
        const audience = userIds
          .flatMap((userId) => [...this.byUser.get(userId)])
          .filter((own) => own.topic.account || own.tournamentId === tournamentId);
        return sendOnce(audience, { ...message, tournamentId });
      }
      case "recheck":
        this.byTournament.get(envelope.tournamentId).forEach((each) => each.recheck());
        return this.byUser.get(envelope.userId).forEach((each) => each.recheck());
      case "resync":
        this.all.forEach((each) => each.recheck());
        return sendOnce(this.all, { type: "resync" });
    }
  }
}

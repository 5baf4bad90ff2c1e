import { type LiveMessage, type Topic, parseServerFrame } from "../../core/contracts/live";
import type { Envelope } from "./bus";
import { gatherScores } from "./gathering";
import type { Follower, Subscription } from "./subscription";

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

/** Encodes the frame once, and gives a socket one copy however many of its topics it concerns. */
function sendOnce(audience: Iterable<Subscription>, frame: unknown, served = new Set<Follower>()) {
  let encoded: Buffer | undefined;
  for (const subscription of audience) {
    if (served.has(subscription.follower)) continue;
    served.add(subscription.follower);
    subscription.send((encoded ??= encodeFrame(frame)));
  }
}

/** A follower of one round is spared the matches of the others. */
function concerns({ roundId }: Topic, message: LiveMessage) {
  if (roundId && message.type === "runningScores") return message.roundId === roundId;
  return !roundId || !("match" in message) || message.match.roundId === roundId;
}

/** Knows who follows what in this process, and hands each envelope to its audience. */
export class Hub {
  /** Grows whenever a right may have been taken away. */
  revocations = 0;
  private readonly all = new Set<Subscription>();
  private readonly byTournament = new Index();
  private readonly byUser = new Index();
  private readonly gather = gatherScores((tournamentId, message) =>
    sendOnce(this.followersOf(tournamentId, message), { tournamentId, ...message }),
  );

  add(subscription: Subscription) {
    this.all.add(subscription);
    this.byTournament.add(subscription.admitted.tournamentId, subscription);
    this.byUser.add(subscription.admitted.userId, subscription);
  }

  remove(subscription: Subscription) {
    subscription.end();
    this.all.delete(subscription);
    this.byTournament.remove(subscription.admitted.tournamentId, subscription);
    this.byUser.remove(subscription.admitted.userId, subscription);
  }

  deliver(envelope: Envelope) {
    switch (envelope.kind) {
      case "broadcast": {
        const { tournamentId, sequence, message, insiders } = envelope;
        const audience = this.followersOf(tournamentId, message);
        const served = new Set<Follower>();
        if (insiders) {
          const own = audience.filter(({ admitted }) =>
            insiders.userIds.includes(admitted.userId ?? ""),
          );
          sendOnce(own, { tournamentId, sequence, ...insiders.message }, served);
        }
        return sendOnce(audience, { tournamentId, sequence, ...message }, served);
      }
      case "direct": {
        const { tournamentId, userIds, message, wasBroadcast } = envelope;
        const audience = this.audienceAmong(userIds, tournamentId);
        const following = wasBroadcast ? audience.filter(({ topic }) => !topic.account) : [];
        const served = new Set(following.map(({ follower }) => follower));
        return sendOnce(audience, { tournamentId, ...message }, served);
      }
      case "gather":
        return this.gather(envelope.tournamentId, envelope.message);
      case "recheck":
        this.recheck(this.byTournament.get(envelope.tournamentId));
        return this.recheck(this.byUser.get(envelope.userId));
      case "resync": {
        const { userIds, tournamentId } = envelope;
        if (userIds) return sendOnce(this.audienceAmong(userIds, tournamentId), { type: "resync" });
        if (tournamentId) {
          return sendOnce(this.byTournament.get(tournamentId), { type: "resync", tournamentId });
        }
        // What was lost may have been a recheck.
        this.recheck(this.all);
        return sendOnce(this.all, { type: "resync" });
      }
    }
  }

  private followersOf(tournamentId: string, message: LiveMessage) {
    return [...this.byTournament.get(tournamentId)].filter(({ topic }) => concerns(topic, message));
  }

  private audienceAmong(userIds: string[], tournamentId: string | undefined) {
    return userIds
      .flatMap((userId) => [...this.byUser.get(userId)])
      .filter((own) => own.topic.account || own.admitted.tournamentId === tournamentId);
  }

  private recheck(subscriptions: Set<Subscription>) {
    this.revocations += 1;
    for (const subscription of subscriptions) void subscription.recheck();
  }
}

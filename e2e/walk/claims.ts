import type { Endpoint } from "../../core/contracts/endpoint";
import { WRITES } from "../support";
import type { Call } from "../support/wifi";
import { type Actor, refusalsOf } from "./actor";

/** What a tap sets out to change. */
export interface Intent {
  /** It makes this call again on purpose, so an earlier claim on it may count once more. */
  redoes?: Endpoint;
  /** Intents compete when one's subject starts with the other's, as "play" and "play/clock". */
  subject: string;
  /** The calls that may carry it. */
  via: Endpoint[];
  /** How many times the server shows it done. */
  count(): Promise<number | boolean>;
  /** Anything else that it must not have done. */
  findHarm?(): Promise<string | undefined>;
  /** For what the device keeps and sends later: it is accepted with the tap, come what may. */
  kept?: {
    /** Found in the body of the call that carries it. */
    sentAs: RegExp;
    /** What the user is shown if it is refused, and where, if not on every screen. */
    refusal: RegExp;
    refusalAt?: string;
  };
}

export interface Claim extends Intent {
  step: string;
  actor: Actor;
  /** The app let its user believe that it was done, or would be. */
  accepted: boolean;
  /** How much the device had sent and shown before the tap. */
  before: { calls: number; shown: number };
}

const carries = ({ method, path }: Endpoint, { line }: Call) =>
  new RegExp(`^${method} /api${path.replace(/:\w+/g, "[^/]+")}$`).test(line);

const succeeded = ({ reply }: Call) => !!reply && reply.status < 300;

export const compete = (one: string, other: string) =>
  one.startsWith(other) || other.startsWith(one);

const callsOf = ({ actor, before, via, kept }: Claim) =>
  actor.wifi.calls
    .slice(before.calls)
    .filter((call) => via.some((endpoint) => carries(endpoint, call)))
    .filter(({ body }) => kept?.sentAs.test(body) ?? true);

function wasShownRefused(claim: Claim) {
  const { actor, before, kept } = claim;
  const reasons = refusalsOf(callsOf(claim));
  return actor.shown
    .slice(before.shown)
    .some((text) => kept && (kept.refusal.test(text) || reasons.some((one) => text.includes(one))));
}

/** What is wrong with a claim, given all claims since the network last settled. */
export async function faultOf(claim: Claim, all: Claim[]) {
  const count = Number(await claim.count());
  const redone = all.slice(all.indexOf(claim) + 1).filter(({ redoes }) => redoes === claim.via[0]);
  if (count > 1 + redone.length) return `happened ${count} times`;
  const harm = await claim.findHarm?.();
  if (harm) return harm;
  if (count >= 1 || !claim.accepted || wasShownRefused(claim)) return undefined;

  const rivals = all.filter((other) => other !== claim && compete(other.subject, claim.subject));
  const later = rivals.filter((other) => all.indexOf(other) > all.indexOf(claim));
  const retyped = later.some(
    ({ actor, subject, via }) =>
      actor === claim.actor && via[0] === claim.via[0] && claim.subject.startsWith(subject),
  );
  // Only another device's write can land after this one though it was tapped before.
  const overtaken = later.length > 0 || rivals.some(({ actor }) => actor !== claim.actor);
  // A sheet also closes when somebody else removes its subject, which is no acceptance.
  if (retyped || (overtaken && (!claim.kept || callsOf(claim).some(succeeded)))) return undefined;
  return "was accepted, but is neither on the server nor shown as refused";
}

const BY_ITSELF = /\/api\/(auth\/|me\/devices)/;

/** Writes that none of the actor's taps asked for, as when a double tap's second half lands. */
export const strayWrites = (actor: Actor, since: number, claims: Claim[]) =>
  actor.wifi.calls
    .slice(since)
    .filter((call) => WRITES.test(call.line) && !BY_ITSELF.test(call.line))
    .filter((call) =>
      claims.every(
        (claim) => claim.actor !== actor || !claim.via.some((way) => carries(way, call)),
      ),
    );

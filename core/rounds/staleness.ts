import type { Basis, Contender } from "../contracts/drafts";
import { isSameJson } from "../isSameJson";
import type { PairingRule } from "../pairing";
import { winPathOf } from "./order";
import { clubKey, factionKey } from "./pairingInput";
import { listInWords } from "./wording";

const NAMES_SHOWN = 3;

const byId = ({ players }: Basis) => new Map(players.map((player) => [player.id, player]));

/** Why a pairing made on one basis no longer fits today's, or null if it still does. */
export function whyStale(then: Basis, now: Basis, nameOf: (id: string) => string): string | null {
  const earlier = byId(then);
  const current = byId(now);
  const named = (players: Contender[]) =>
    listInWords(
      players.map(({ id }) => nameOf(id)),
      NAMES_SHOWN,
    );
  const changed = (fact: (player: Contender) => unknown) =>
    now.players.filter(
      (player) => !isSameJson(fact(player), fact(earlier.get(player.id) ?? player)),
    );
  const isOn = (name: PairingRule) =>
    now.rules.some(({ rule, enabled }) => enabled && rule === name);

  const left = then.players.filter(({ id }) => !current.has(id));
  const went = now.presentOnly ? "dropped, left or not checked in" : "dropped or left";
  if (left.length > 0) return `The roster has changed: ${named(left)} ${went}.`;

  const joined = now.players.filter(({ id }) => !earlier.has(id));
  const came = now.presentOnly ? "checked in" : "joined";
  if (joined.length > 0) return `The roster has changed: ${named(joined)} ${came}.`;

  const formatOf = ({ ranking, pairingOrder }: Basis) => [ranking, pairingOrder];
  if (!isSameJson(formatOf(then), formatOf(now))) return "The format has changed.";
  if (then.rotateTables !== now.rotateTables) return "Table rotation was switched on or off.";

  const pathOf = (player: Contender) => now.pairingOrder === "winPath" && winPathOf(player);
  if (changed((player) => [player.points, player.tieBreaks, pathOf(player)]).length > 0) {
    return "The standings have changed.";
  }
  if (!isSameJson(then.rules, now.rules)) return "The pairing rules have changed.";

  const otherFaction = isOn("faction") ? changed(({ faction }) => factionKey(faction)) : [];
  if (otherFaction.length > 0) return `The faction of ${named(otherFaction)} has changed.`;

  const otherNation = isOn("nationality") ? changed(({ nationality }) => nationality) : [];
  if (otherNation.length > 0) return `The nationality of ${named(otherNation)} has changed.`;

  const otherClub = changed(({ club }) => clubKey(club));
  if (otherClub.length > 0) return `The club of ${named(otherClub)} has changed.`;

  return null;
}

import { FACTION_GROUPS } from "../lists/facts";
import { findFaction, nameKey } from "../lists/names";
import { spotCountry } from "./findCountry";

/** What rosters and players call a faction, and no army list does: nicknames and sub-factions. */
const ALSO_CALLED = {
  "Adepta Sororitas":
    "Sororitas, Sisters, SoB, Battle Sisters, Order of Our Martyred Lady, Bloody Rose",
  "Adeptus Custodes": "Custodes, Custodians, Talons of the Emperor, Sisters of Silence",
  "Adeptus Mechanicus": "AdMech, Mechanicus, Skitarii, Cult Mechanicus",
  "Astra Militarum":
    "Guard, Militarum, Cadians, Catachans, Krieg, Death Korps, Death Korps of Krieg, Militarum Tempestus, Tempestus Scions",
  "Imperial Agents": "Agents, Inquisition",
  "Imperial Knights": "Questor Imperialis",
  "Space Marines":
    "Astartes, Marines, Ultras, Blood Ravens, Carcharodons, Minotaurs, Raptors, Iron Snakes, Black Dragons",
  "Black Templars": "Templars",
  "Blood Angels": "Flesh Tearers, Lamenters",
  "Dark Angels": "Deathwing, Ravenwing",
  "Chaos Daemons":
    "Demons, Chaos Demons, Khorne Daemons, Nurgle Daemons, Slaanesh Daemons, Tzeentch Daemons, Daemons of Chaos",
  "Chaos Knights": "Renegade Knights, Questor Traitoris",
  "Chaos Space Marines":
    "CSM, Chaos Marines, Alpha Legion, Black Legion, Iron Warriors, Night Lords, Word Bearers, Red Corsairs, Creations of Bile",
  "Thousand Sons": "TSons, 1k Sons, 1000 Sons",
  Aeldari: "Eldar, Craftworld Eldar, Alaitoc, Biel-Tan, Iyanden, Saim-Hann, Ulthwé",
  Drukhari: "Dark Eldar, Haemonculus Covens, Wych Cults",
  "Genestealer Cults": "GSC",
  "Leagues of Votann": "Votann, League of Votann, Squats",
  Necrons: "Crons",
  Orks: "Orcs, Orkz, Goffs, Bad Moons, Blood Axes, Deathskulls, Evil Sunz, Freebooterz, Snakebites",
  "T'au Empire": "Farsight Enclaves, Farsight, T'au Sept, Kroot",
  Tyranids:
    "Nids, Hive Fleet Leviathan, Hive Fleet Kraken, Hive Fleet Behemoth, Forces of the Hive Mind",
};

const byNickname = new Map(
  Object.entries(ALSO_CALLED).flatMap(([name, others]) =>
    others.split(", ").map((other) => [nameKey(other), name]),
  ),
);

/** Factions that are also the heading over others, as in "Space Marines - Blood Angels". */
const PARENTS = ["Space Marines", "Chaos Space Marines", "Aeldari", "Tyranids"];

const groupKeys = FACTION_GROUPS.map(nameKey);

export const isFactionGroup = (text: string) => groupKeys.includes(nameKey(text));

/** One name, in the plural or the singular. */
export function factionCalled(text: string) {
  const name = text.trim().replace(/^the +/i, "");
  const named = (spelling: string) =>
    findFaction(spelling)?.name ?? byNickname.get(nameKey(spelling));
  return nameKey(name).length > 1 ? (named(name) ?? named(`${name}s`)) : undefined;
}

/** The faction that a cell means, with a group before it or a remark after it, if it is plain. */
export function guessFaction(text: string) {
  const whole = factionCalled(text);
  if (whole) return whole;
  const parts = text
    .split(/ [-–—] |[:/>()[\]]/)
    .map((part) => part.trim())
    .filter(Boolean);
  const [first = ""] = parts;
  if (!(isFactionGroup(first) || factionCalled(first)) || parts.some(spotCountry)) return undefined;
  const named = [...new Set(parts.flatMap((part) => factionCalled(part) ?? []))];
  const narrowest = named.length > 1 ? named.filter((name) => !PARENTS.includes(name)) : named;
  return narrowest.length === 1 ? narrowest[0] : undefined;
}

/** The English name of the faction that the text means; otherwise the trimmed text. */
export const factionName = (text: string) => guessFaction(text) ?? text.trim();

import { isDeepStrictEqual } from "node:util";
import type { User } from "../../../core/contracts/accounts";
import { type Capability, grants } from "../../../core/rights";
import type { TournamentRecord } from "../../db/tables/tournaments";
import type { EventChange, EventHappening } from "../../happenings";
import type { Work } from "../../work";
import { loadStaff } from "../access/people";

export type HappeningOf<Type> = Extract<EventHappening, { type: Type }>;

export const isRepair = ({ action }: HappeningOf<"round">) =>
  action === "roundRepaired" || action === "playersExchanged";

/** All that one transaction did to one tournament. What is recorded later still joins it. */
export class Story implements EventChange {
  readonly tournament: TournamentRecord;
  /** The tournament as the transaction found it. */
  readonly was: TournamentRecord;
  readonly user: User | null;
  private staff?: ReturnType<typeof loadStaff>;

  constructor(
    readonly work: Work,
    first: EventHappening,
  ) {
    this.was = this.tournament = first.tournament;
    this.user = first.user;
    this.tournament = this.of("tournament").at(-1)?.after ?? this.was;
  }

  get happenings() {
    return this.work.happenings.filter(
      (each): each is EventHappening => "tournament" in each && each.tournament.id === this.was.id,
    );
  }

  of<Type extends EventHappening["type"]>(type: Type) {
    return this.happenings.filter((each): each is HappeningOf<Type> => each.type === type);
  }

  /** Each registration that changed, from its first state to its last. */
  get seats() {
    return netChanges(this.of("registration"), ({ after }) => after.id);
  }

  get rounds() {
    return netChanges(this.of("round"), ({ id }) => id);
  }

  /** Whether a round was published, repaired, closed or taken back. */
  get roundsMoved() {
    return this.rounds.some(
      (round) =>
        isRepair(round) || (round.before?.state ?? "draft") !== (round.after?.state ?? "draft"),
    );
  }

  changed(...fields: (keyof TournamentRecord)[]) {
    return differIn(this.was, this.tournament, fields);
  }

  async staffWith(capability: Capability) {
    const staff = await (this.staff ??= loadStaff(this.work.db, this.tournament));
    return staff.filter(({ role }) => grants(role, capability)).map(({ userId }) => userId);
  }
}

function netChanges<Step extends { before?: unknown }>(
  steps: Step[],
  idOf: (step: Step) => string,
) {
  const net = new Map<string, Step>();
  for (const step of steps)
    net.set(idOf(step), { ...step, before: (net.get(idOf(step)) ?? step).before });
  return [...net.values()];
}

export const differIn = <Subject>(
  before: Subject | undefined,
  after: Subject,
  fields: (keyof Subject)[],
) => fields.some((field) => !isDeepStrictEqual(before?.[field], after[field]));

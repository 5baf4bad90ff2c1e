import { Refusal } from "../../../core/contracts/errors";
import type { RoundSummary } from "../../../core/contracts/rounds";
import type { Db } from "../../db/database";
import { prepared } from "../../db/prepared";

/** What decides who may touch something. */
export interface Place {
  tournamentId: string;
  playerAId?: string;
  playerBId?: string | null;
  roundState?: RoundSummary["state"];
}

type Finder = (db: Db, id: string) => Promise<Place[]>;

const inTable = (table: "invitations" | "coupons" | "staff") =>
  prepared((db, id: string) => db.selectFrom(table).select("tournamentId").where("id", "=", id));

/** By the first word of a call's path. */
const finders = {
  tournaments: async (_db, tournamentId) => [{ tournamentId }],
  rounds: prepared((db, id: string) =>
    db.selectFrom("rounds").select(["tournamentId", "state as roundState"]).where("id", "=", id),
  ),
  matches: prepared((db, id: string) =>
    db
      .selectFrom("matches")
      .innerJoin("rounds", "rounds.id", "matches.roundId")
      .select(["matches.tournamentId", "playerAId", "playerBId", "rounds.state as roundState"])
      .where("matches.id", "=", id),
  ),
  registrations: prepared((db, id: string) =>
    db
      .selectFrom("registrations")
      .select(["tournamentId", "userId as playerAId"])
      .where("id", "=", id),
  ),
  notes: prepared((db, id: string) =>
    db
      .selectFrom("playerNotes")
      .innerJoin("registrations", "registrations.id", "registrationId")
      .select("tournamentId")
      .where("playerNotes.id", "=", id),
  ),
  invitations: inTable("invitations"),
  coupons: inTable("coupons"),
  staff: inTable("staff"),
} satisfies Record<string, Finder>;

export type SubjectKind = keyof typeof finders;

/** A tournament, or a part of one. */
export interface Subject {
  kind: SubjectKind;
  id: string;
}

const names: Record<SubjectKind, string> = {
  tournaments: "tournament",
  rounds: "round",
  matches: "match",
  registrations: "registration",
  notes: "note",
  invitations: "invitation",
  coupons: "coupon",
  staff: "member of staff",
};

export const noSuchPart = (kind: SubjectKind) =>
  new Refusal("notFound", `This ${names[kind]} doesn't exist, or was taken back.`);

export async function findPlace(db: Db, { kind, id }: Subject): Promise<Place> {
  const [place] = await finders[kind](db, id);
  if (!place) throw noSuchPart(kind);
  return place;
}

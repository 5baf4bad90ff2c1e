import type { Updateable } from "kysely";
import { randomInt, randomUUID } from "node:crypto";
import type { LogAction } from "../../../core/contracts/log";
import type { Registration } from "../../../core/contracts/registrations";
import { isUnstarted } from "../../../core/events/entry";
import type { Seat, Situation, Transition } from "../../../core/registrations/transitions";
import type { Tables } from "../../db/database";
import { flag } from "../../db/tables/columns";
import { type EventChange, record } from "../../happenings";
import { countSeats, loadRegistrations, toRegistration } from "./queries";

type Columns = Updateable<Tables["registrations"]>;

/** All but where the seat stands, which only a rule of `core/registrations` may change. */
type Details = Omit<Columns, Exclude<keyof Seat, "fixedTable">>;

const columnsOf = ({
  status,
  paymentStatus,
  paidVia,
  holdExpiresAt,
  seatLoss,
  dropped,
  fixedTable,
}: Seat) => ({
  status,
  paymentStatus,
  paidVia,
  holdExpiresAt,
  seatLoss,
  dropped: flag(dropped),
  fixedTable,
});

async function store(
  change: EventChange,
  before: Registration,
  columns: Columns,
  action?: LogAction,
) {
  const after = toRegistration(
    await change.work.db
      .updateTable("registrations")
      .set(columns)
      .where("id", "=", before.id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
  record(change, { type: "registration", before, after }, action);
  return after;
}

export const saveDetails: (
  change: EventChange,
  before: Registration,
  details: Details,
  action?: LogAction,
) => Promise<Registration> = store;

export async function situationOf(
  { work, tournament }: EventChange,
  userId?: string,
): Promise<Situation> {
  const { seatsTaken, waiting } = await countSeats(work, tournament.id, userId);
  // From round 1 nobody is offered a seat, and staff decide who enters late.
  return { tournament, now: work.now, seatsTaken, waiting: isUnstarted(tournament) ? waiting : 0 };
}

/** Stores what a rule of `core/registrations` makes of the registration. */
export async function moveSeat(
  change: EventChange,
  registration: Registration,
  transition: Transition,
  action?: LogAction,
) {
  const seat = transition(registration, await situationOf(change, registration.userId));
  return seat === registration
    ? registration
    : store(change, registration, columnsOf(seat), action);
}

/** For a rule that needs no room, and concerns a whole event. */
export async function moveEverySeat(change: EventChange, transition: Transition) {
  const situation = await situationOf(change);
  for (const registration of await loadRegistrations(change.work.db, change.tournament.id)) {
    const seat = transition(registration, situation);
    if (seat !== registration) await store(change, registration, columnsOf(seat));
  }
}

export async function createRegistration(
  change: EventChange,
  player: Pick<Registration, "userId"> &
    Pick<Details, "faction" | "club" | "disposition" | "checkedIn">,
  seat: Seat,
  action?: LogAction,
) {
  const { work, tournament } = change;
  const after = toRegistration(
    await work.db
      .insertInto("registrations")
      .values({
        ...columnsOf(seat),
        id: randomUUID(),
        tournamentId: tournament.id,
        ...player,
        lot: randomInt(2 ** 31),
        createdAt: work.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
  record(change, { type: "registration", after }, action);
  return after;
}

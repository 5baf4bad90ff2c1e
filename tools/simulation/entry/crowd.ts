import { api } from "../../../core/contracts/api";
import { accessSchema } from "../../../core/contracts/tournaments";
import { type Draw, seededDraw } from "../../../core/pairing/testing/random";
import type { PaymentGateway } from "../../../server/gateways/payment";
import type { Person } from "../../../server/testing/client";
import { byId, publishEvent } from "../../../server/testing/events";
import { startTestServer } from "../../../server/testing/testServer";

const ACCOUNTS = 9;

/** A gateway that answers by the dice, stays by a final answer, and knows what it holds. */
function openBank(draw: Draw) {
  const intents = new Map<string, "pending" | "failed" | "succeeded" | "refunded">();
  const gateway: PaymentGateway = {
    async createIntent() {
      const id = `intent ${intents.size}`;
      intents.set(id, "pending");
      return id;
    },
    async confirm(id) {
      const known = intents.get(id)!;
      if (known !== "pending") return known === "failed" ? known : "succeeded";
      const answer = (["succeeded", "succeeded", "pending", "failed"] as const)[draw(4)]!;
      intents.set(id, answer);
      return answer;
    },
    refund: async (id) => void intents.set(id, "refunded"),
  };
  const held = () => [...intents].filter(([, state]) => state === "succeeded").map(([id]) => id);
  return { gateway, held };
}

export type Crowd = Awaited<ReturnType<typeof gatherCrowd>>;

/** More people than a small event has seats for, with its organizer. */
export async function gatherCrowd(seed: number) {
  const draw = seededDraw(seed);
  const pick = <Item>(items: readonly Item[]): Item | undefined => items[draw(items.length)];
  const bank = openBank(seededDraw(-seed));
  const logged: string[] = [];
  const server = await startTestServer({
    payments: bank.gateway,
    logger: { level: "error", stream: { write: (line) => void logged.push(line) } },
  });
  const organizer = await server.signUp("Organizer");
  const { id } = await publishEvent(organizer, {
    access: pick(["open", ...accessSchema.options]),
    playerLimit: 2 + draw(4),
    roundCount: 5,
    ...(draw(4) > 0 && { priceMinor: 2000, currency: "EUR", payment: pick(["direct", "gateway"]) }),
  });
  const people: Person[] = [];
  while (people.length < ACCOUNTS) people.push(await server.signUp());
  const at = byId(id);
  const { db } = server.context;

  return {
    ...{ server, bank, logged, organizer, people, draw, pick, at },
    tournament: { id },
    steps: [] as string[],
    read: () => organizer.call(api.getTournament, at),
    now: () => server.context.clock.now().toISOString(),
    loadSeats: () =>
      db.selectFrom("registrations").selectAll().where("tournamentId", "=", id).execute(),
  };
}

export type Seat = Awaited<ReturnType<Crowd["loadSeats"]>>[number];

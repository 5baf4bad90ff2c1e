import type { TestContext } from "node:test";
import { api } from "../../core/contracts/api";
import type { RequestOf } from "../../core/contracts/endpoint";
import type { Payment } from "../../core/contracts/tickets";
import { type PaymentGateway, createLocalPayments } from "../gateways/payment";
import { type EventPlayer, byId, eventWithPlayers } from "./events";
import { useServer } from "./useServer";

/** A gateway whose answers a test can change, and which keeps what it was asked. */
export function watchedGateway() {
  const local = createLocalPayments();
  const bank = {
    answer: "succeeded" as Payment["status"],
    down: false,
    intents: [] as number[],
    refunds: [] as string[],
  };
  const whenUp = async <Result>(act: () => Result) => {
    if (bank.down) throw new Error("The gateway is down.");
    return act();
  };
  const payments: PaymentGateway = {
    async createIntent(...order) {
      await whenUp(() => bank.intents.push(order[1]));
      return local.createIntent(...order);
    },
    confirm: () => whenUp(() => bank.answer),
    refund: (intentId) => whenUp(() => void bank.refunds.push(intentId)),
  };
  return { bank, payments };
}

export const pay = (player: EventPlayer, body: RequestOf<typeof api.payTicket>["body"] = {}) =>
  player.call(api.payTicket, { ...byId(player.registrationId), body });

/** An event with a ticket of 20.00, in which these players hold unpaid seats. */
export async function paidEvent(
  test: TestContext,
  roster: Parameters<typeof eventWithPlayers>[1],
  playerLimit = 32,
  settings: Parameters<typeof eventWithPlayers>[2] = {},
) {
  const { bank, payments } = watchedGateway();
  const server = await useServer(test, { payments });
  const event = await eventWithPlayers(server, roster, {
    priceMinor: 2000,
    currency: "EUR",
    payment: "gateway",
    ...settings,
    playerLimit,
  });
  const at = byId(event.tournament.id);
  return {
    ...event,
    server,
    bank,
    at,
    addCoupon: (code: string, percentOff: number, maxUses = 1) =>
      event.organizer.call(api.createCoupon, { ...at, body: { code, percentOff, maxUses } }),
    playerCount: async () => (await event.organizer.call(api.getTournament, at)).playerCount,
  };
}

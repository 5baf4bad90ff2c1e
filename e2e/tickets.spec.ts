import { api } from "../core/contracts/api";
import { byId, eventWithPlayers, publishEvent } from "../server/testing/events";
import { WRITES, button, closeSheets, expect, field, goTo, test, text, wifi } from "./support";

const twentyDollars = { priceMinor: 2000, currency: "USD", payment: "gateway" } as const;

test("a 50% coupon halves a 20.00 ticket, and paying takes the seat", async ({
  server,
  device,
}) => {
  const [olivia, ann] = [await server.signUp("Olivia"), await server.signUp("Ann")];
  const { id } = await publishEvent(olivia, twentyDollars);
  const organizer = await device(olivia, `/events/${id}`);
  await button(organizer, "Tickets and coupons").click();
  await organizer.getByRole("tab", { name: "Coupons" }).click();
  await button(organizer, "Add coupon").click();
  await organizer.getByLabel("Code").fill("half");
  await organizer.getByLabel("Percent off").fill("50");
  await button(organizer, "Save").click();
  await expect(text(organizer, "50% off · 0 of 10 used")).toBeVisible();

  const player = await device(ann, `/events/${id}`);
  await button(player, "Join").click();
  await player.getByLabel("Coupon code").fill("HALF");
  await button(player, "Apply").click();
  await expect(text(player, "$10.00")).toBeVisible();
  await button(player, "Pay by card").click();
  await button(player, "Back to the tournament").click();
  await expect(text(player, "Ticket paid")).toBeVisible();
  await expect(text(player, "Test payment")).toBeVisible();

  const { myRegistration } = await ann.call(api.getTournament, byId(id));
  expect(myRegistration?.paymentStatus).toBe("paid");
  await expect(text(organizer, "50% off · 1 of 10 used")).toBeVisible();
  await organizer.getByRole("tab", { name: "Tickets" }).click();
  await expect(text(organizer, "$10.00 · Card · HALF")).toBeVisible();
  await expect(text(organizer, /Takings\D*0\.00/)).toBeVisible();

  await olivia.call(api.cancelTournament, byId(id));
  await expect(text(player, "Ticket refunded")).toBeVisible();
});

/** The app itself tries once more while its socket is live. */
const ONE_TAP = { only: WRITES, times: 2 };

test("a ticket is paid to the organizer, who owes it back after a cancellation", async ({
  server,
  device,
}) => {
  const [olivia, ann] = [await server.signUp("Olivia"), await server.signUp("Ann")];
  const { id } = await publishEvent(olivia, { currency: "USD" });
  const body = { code: "HALF", percentOff: 50, maxUses: 1 };
  await olivia.call(api.createCoupon, { ...byId(id), body });
  const organizer = await device(olivia, `/events/${id}/edit`);
  await field(organizer, "Ticket price").fill("20");
  await field(organizer, "Payment instructions").fill("Send it to pay.example.com/olivia.");
  await button(organizer, "Save").click();
  await expect(text(organizer, "$20.00")).toBeVisible();

  const player = await device(ann, `/events/${id}`);
  await button(player, "Join").click();
  await expect(player.getByRole("link")).toHaveAttribute("href", "https://pay.example.com/olivia");
  await expect(button(player, "Pay by card")).toBeHidden();
  await field(player, "Coupon code").fill("half");
  wifi(player).loseReplies(ONE_TAP);
  await button(player, "Apply").click();
  await expect(text(player, "$10.00")).toBeVisible();
  await expect(text(organizer, "1 seat held")).toBeVisible();

  await goTo(organizer, `/events/${id}/tickets`);
  await organizer.getByRole("searchbox").fill(await text(player, /^[0-9A-F]{8}$/).innerText());
  await button(organizer, "Mark paid, Ann").click();
  wifi(organizer).loseReplies(ONE_TAP);
  await button(organizer, "Mark paid").click();
  await closeSheets(organizer);
  await expect(text(player, "You're in")).toBeVisible();
  await expect(text(organizer, /Takings\D*10\.00/)).toBeVisible();

  await olivia.call(api.cancelTournament, byId(id));
  await expect(text(player, "Refund due")).toBeVisible();
  await expect(text(organizer, /You owe\D*10\.00/)).toBeVisible();
  await button(organizer, "Mark refunded, Ann").click();
  await button(organizer, "Mark refunded").click();
  await expect(text(player, "Ticket refunded")).toBeVisible();
});

test("a cancellation closes an open checkout", async ({ server, device }) => {
  const { organizer, tournament, player } = await eventWithPlayers(server, ["Ann"], twentyDollars);
  const page = await device(player("Ann"), `/events/${tournament.id}/checkout`);
  await expect(button(page, "Pay by card")).toBeVisible();
  await organizer.call(api.cancelTournament, byId(tournament.id));
  await expect(text(page, "There is nothing to pay.")).toBeVisible();
  await expect(button(page, "Pay by card")).toBeHidden();
});

test.describe("where the payer picks the outcome", () => {
  test.use({ serverOptions: { demoRoutes: [] } });

  test("a payment is tried offline, fails, stays pending and is settled at the door", async ({
    server,
    device,
  }) => {
    const { organizer, tournament, player } = await eventWithPlayers(
      server,
      ["Ann", "Bo"],
      twentyDollars,
    );
    const page = await device(player("Ann"), `/events/${tournament.id}`);
    await button(page, "Pay").click();
    await page.getByRole("tab", { name: "Fail" }).click();

    await page.context().setOffline(true);
    await button(page, "Pay with wallet").click();
    await expect(page.getByRole("alert").filter({ hasText: "You're offline." })).toBeVisible();
    await page.context().setOffline(false);

    await button(page, "Pay with wallet").click();
    await expect(text(page, "Payment failed")).toBeVisible();
    await button(page, "Try again").click();
    await page.getByRole("tab", { name: "Stay pending" }).click();
    await button(page, "Pay by card").click();
    await expect(text(page, "Payment pending")).toBeVisible();

    const door = await device(organizer, `/events/${tournament.id}/tickets`);
    await expect(button(door, "Mark paid, Bo")).toBeVisible();
    await door.getByRole("searchbox").fill("ann");
    await expect(button(door, "Mark paid, Bo")).toBeHidden();
    await button(door, "Mark paid, Ann").click();
    await button(door, "Mark paid").click();
    await expect(text(page, "You're in")).toBeVisible();
  });
});

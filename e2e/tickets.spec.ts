import { api } from "../core/contracts/api";
import { byId, eventWithPlayers, publishEvent } from "../server/testing/events";
import { button, expect, test, text } from "./support";

const twentyDollars = { priceMinor: 2000, currency: "USD", payment: "gateway" } as const;

test("acceptance 9: a 50% coupon halves a 20.00 ticket, and paying takes the seat", async ({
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

  const { myRegistration } = await ann.call(api.getTournament, byId(id));
  expect(myRegistration?.paymentStatus).toBe("paid");
  await expect(text(organizer, "50% off · 1 of 10 used")).toBeVisible();
  await organizer.getByRole("tab", { name: "Tickets" }).click();
  await expect(text(organizer, "$10.00 · Card · HALF")).toBeVisible();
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

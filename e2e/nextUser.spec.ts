import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import type { Person } from "../server/testing/client";
import { listBody } from "../server/testing/lists";
import type { TestServer } from "../server/testing/testServer";
import { button, expect, field, goTo, signIn, signOut, test, text, wifi } from "./support";
import { listRow } from "./support/lists";

const SEARCH = "Search by name or venue";

const endSignInsOf = (server: TestServer, { id }: Person) =>
  server.context.db.deleteFrom("sessions").where("userId", "=", id).execute();

test("a search leaves with the account that typed it", async ({ server, device }) => {
  const phone = await device(await server.signUp("Ana"), "/");
  await field(phone, SEARCH).fill("my secret club");
  await signOut(phone);
  await goTo(phone, "/");
  await expect(field(phone, SEARCH)).toHaveValue("");
});

test("an unsaved tournament waits for its own organizer after an ended sign-in", async ({
  server,
  device,
}) => {
  const [ana, bo] = [await server.signUp("Ana"), await server.signUp("Bo")];
  const phone = await device(ana, "/events/new");
  await field(phone, "Venue").fill("12 Home Street");
  await endSignInsOf(server, ana);
  await phone.goto("/");
  await expect(button(phone, "Sign in")).toBeVisible();

  await signIn(phone, bo);
  await goTo(phone, "/events/new");
  await expect(field(phone, "Venue")).toHaveValue("");
  await signOut(phone);
  await signIn(phone, ana);
  await goTo(phone, "/events/new");
  await expect(field(phone, "Venue")).toHaveValue("12 Home Street");
});

test("a deleted account leaves its other devices, those that were offline too", async ({
  server,
  device,
}) => {
  const ana = await server.signUp("Ana");
  const { name } = await ana.call(api.createList, { body: listBody() });
  const phones = [await device(ana, screenPaths.lists), await device(ana, screenPaths.lists)];
  for (const phone of phones) await expect(listRow(phone, name)).toBeVisible();
  wifi(phones[1]!).cut();
  await ana.call(api.deleteMe);
  wifi(phones[1]!).heal();
  for (const phone of phones) {
    await expect(text(phone, "Sign in to continue")).toBeVisible();
    await expect
      .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
      .not.toMatch(new RegExp(`${name}|${ana.email}`));
  }
});

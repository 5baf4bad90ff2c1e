import { type Page, expect } from "@playwright/test";
import { api } from "../../core/contracts/api";
import { eventWithPlayers } from "../../server/testing/events";
import { submitNewList } from "../../server/testing/lists";
import type { TestServer } from "../../server/testing/testServer";
import { button, field } from "./locators";

export const listRow = (page: Page, name: string) => button(page, new RegExp(`^${name}`));

export async function addUnit(page: Page, name: string, models: number, points: number) {
  await button(page, "Add a unit").click();
  await field(page, "Unit name").fill(name);
  await field(page, "Models").fill(String(models));
  await field(page, "Unit points").fill(String(points));
}

export async function saveList(page: Page) {
  await button(page, "Save").click();
  await expect(button(page, "Save")).toBeHidden();
}

/** From the Lists tab and back to it. */
export async function addUnitTo(page: Page, list: string, unit = "Lokhust Destroyers") {
  await listRow(page, list).click();
  await addUnit(page, unit, 3, 35);
  await saveList(page);
}

/** Ada has submitted Silent Legion to Winter Open; Ben has no list. */
export async function eventWithSubmittedList(server: TestServer) {
  const event = await eventWithPlayers(server, ["Ada", "Ben"]);
  const ada = event.player("Ada");
  // Its banner would take the place of the ones that the tests read.
  await ada.call(api.setNotificationPref, {
    params: { type: "listChangedAfterSubmit" },
    body: { enabled: false },
  });
  return { ...event, ada, list: (await submitNewList(ada)).list };
}

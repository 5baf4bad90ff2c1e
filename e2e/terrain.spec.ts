import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { byId } from "../server/testing/events";
import { matchAtTableOne } from "../server/testing/matches";
import { button, expect, test, text } from "./support";

test("the piece at x 10, y 6 is 10″ from the left and 6″ from the top", async ({
  server,
  device,
}) => {
  const { match, ana } = await matchAtTableOne(server);
  const page = await device(ana, screenPaths.match(match.id));
  await button(page, /, 10 from the left, 6 from the top/).click();
  const sheet = page.getByRole("dialog", { name: "L shape" });
  for (const fact of [
    "left edge10″",
    "right edge50″",
    "top edge6″",
    "bottom edge38″",
    "Width11.5″",
    "Depth7″",
    "Rotation0°",
  ]) {
    await expect(sheet).toContainText(fact);
  }
});

test("the organizer adds a piece to one table, and a near miss or an L around it is no hindrance", async ({
  server,
  device,
}) => {
  const { tournament, match, organizer, ana } = await matchAtTableOne(server);
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "terrain"));
  const phone = await device(ana, screenPaths.match(match.id));
  const field = (label: string) => desk.getByLabel(label, { exact: true });

  await button(desk, "Add piece").click();
  await field("From the left edge").fill("56");
  await field("From the top edge").fill("41");
  await field("Depth").fill("0.5");
  await expect(text(desk, "2″ over the right edge")).toBeVisible();
  await expect(button(desk, "Save")).toBeDisabled();
  await desk.keyboard.press("Escape");
  await expect(text(desk, "Discard your changes?")).toBeVisible();
  await button(desk, "Cancel").click();
  await field("From the left edge").fill("53.5");
  await field("Table").fill(String(match.table));
  await button(desk, "Save").click();

  const wall = /6 by 0.5 inches, 53.5 from the left/;
  await button(phone, wall).scrollIntoViewIfNeeded();
  const box = await button(phone, wall).boundingBox();
  if (!box) throw new Error("The wall isn't drawn.");
  await phone.mouse.click(box.x + box.width / 2, box.y - 15);
  await expect(phone.getByRole("dialog")).toContainText("Depth0.5″");
  await phone.keyboard.press("Escape");

  const corner = { shape: "rect", x: 15, y: 10, width: 3, depth: 2, rotationDeg: 0 } as const;
  await organizer.call(api.addTerrainPiece, { ...byId(tournament.id), body: corner });
  await button(phone, /3 by 2 inches, 15 from the left/).click();
  await expect(phone.getByRole("dialog")).toContainText("Width3″");
  await phone.keyboard.press("Escape");

  await button(desk, "All tables").click();
  await expect(button(desk, wall)).toBeHidden();
  await button(desk, `Table ${match.table}`).click();
  await button(desk, wall).click();
  await button(desk, "Edit piece").click();
  await button(desk, "Remove").click();
  await expect(text(desk, "Remove this piece?")).toBeVisible();
  await expect(button(phone, wall)).toBeVisible();
  await button(desk, "Remove piece").click();
  await expect(button(phone, wall)).toBeHidden();
  await expect(desk.getByRole("dialog")).toHaveCount(0);
});

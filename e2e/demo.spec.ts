import { builtCommand, startServerProcess } from "../server/testing/serverProcess";
import { button, expect, tab, test, text } from "./support";

test("the demo signs a newcomer in with one tap, as a player or an organizer", async ({
  device,
}) => {
  const demo = await startServerProcess({}, [...builtCommand, "demo"]);
  try {
    const player = await device(null, "/lists", { site: demo });
    await button(player, "Sign in").click();
    await button(player, "Sign in as a player").click();
    await button(player, "Resubmit").click();
    await expect(text(player, /^Resubmitted to/)).toBeVisible();

    const organizer = await device(null, "/sign-in", { site: demo });
    await button(organizer, "Sign in as an organizer").click();
    await tab(organizer, "Events").click();
    await expect(text(organizer, "Running now")).toBeVisible();
  } finally {
    await demo.stop();
  }
});

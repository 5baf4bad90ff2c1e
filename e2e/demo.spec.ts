import { builtCommand, startServerProcess } from "../server/testing/serverProcess";
import { button, expect, test, text } from "./support";

test("the demo signs a newcomer in with one tap, as a player or an organizer", async ({ open }) => {
  const demo = await startServerProcess({}, [...builtCommand, "demo"]);
  try {
    const player = await open(null, "/lists", { baseURL: demo.url });
    await button(player, "Sign in").click();
    await button(player, "Sign in as a player").click();
    await button(player, "Resubmit").click();
    await expect(text(player, /^Resubmitted to/)).toBeVisible();

    const organizer = await open(null, "/sign-in", { baseURL: demo.url });
    await button(organizer, "Sign in as an organizer").click();
    await expect(text(organizer, "Running now")).toBeVisible();
  } finally {
    await demo.stop();
  }
});

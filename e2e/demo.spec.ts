import { builtCommand, startServerProcess } from "../server/testing/serverProcess";
import { button, expect, tab, test, text } from "./support";

test("the demo leads into each feature with one tap, and changes person with another", async ({
  device,
}) => {
  const demo = await startServerProcess({}, [...builtCommand, "demo"]);
  try {
    const page = await device(null, "/", { site: demo });
    await button(page, /^Resubmit a changed list/).click();
    await button(page, "Resubmit").click();
    await expect(text(page, /^Resubmitted to/)).toBeVisible();

    await tab(page, "Events").click();
    await button(page, /^Follow a live round/).click();
    await expect(button(page, /running score/).first()).toBeVisible();
    await expect(button(page, "On my way")).toBeHidden();
    await button(page, "Sign in as an organizer").click();
    await expect(button(page, /On my way/)).toBeVisible();

    await button(page, "Back").click();
    await button(page, /^Pair the next round/).click();
    await button(page, /^Generate/).click();
    await expect(button(page, /^Publish/)).toBeVisible();
  } finally {
    await demo.stop();
  }
});

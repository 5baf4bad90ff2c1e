import { button, expect, test, text } from "./support";

test("a mistyped link leads back to the events", async ({ devices }) => {
  const page = await devices.add();
  await page.goto("/no/such/page");
  await expect(text(page, "Page not found")).toBeVisible();
  await button(page, "Go to events").click();
  await expect(page.getByRole("tab", { name: "Events" })).toHaveAttribute("aria-selected", "true");
});

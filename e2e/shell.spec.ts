import { button, expect, test, text } from "./support";

test("a mistyped link leads back to the events", async ({ open }) => {
  const page = await open(null, "/no/such/page");
  await expect(text(page, "Page not found")).toBeVisible();
  await button(page, "Go to events").click();
  await expect(page.getByRole("tab", { name: "Events" })).toHaveAttribute("aria-selected", "true");
});

import { screenPaths } from "../core/screenPaths";
import { matchAtTableOne } from "../server/testing/matches";
import { button, expect, test, text } from "./support";

test.use({ serviceWorkers: "allow" });

test("the app opens with the server down, and a score entered then arrives later", async ({
  server,
  device,
}) => {
  const { tournament, ana, reload } = await matchAtTableOne(server);
  const path = screenPaths.eventPage(tournament.id, "live");
  const first = await device(ana, path);
  await first.evaluate(() => navigator.serviceWorker.ready);
  await expect
    .poll(() => first.evaluate(() => localStorage.getItem("cache")?.includes("/rounds/:id")))
    .toBe(true);
  await first.close();
  await server.stop();

  const page = await first.context().newPage();
  await page.goto("/");
  await button(page, /against Bo/).click();
  await button(page, "Report score").click();
  await page.getByLabel("VP for Ana").fill("72");
  await page.getByLabel("VP for Bo").fill("60");
  await button(page, "Send score").click();
  await expect(text(page, "Score pending")).toBeVisible();

  await server.resume();
  await expect(text(page, "Waiting for Bo")).toBeVisible({ timeout: 30_000 });
  expect((await reload()).reportA).toEqual({ vpA: 72, vpB: 60 });
});

test("the bundle comes compressed and is cached for good; the page is always checked", async ({
  server,
}) => {
  const page = await fetch(`${server.url}/events/any`);
  expect(page.headers.get("cache-control")).toBe("no-cache");
  const [, script] = /src="([^"]+\.js)"/.exec(await page.text()) ?? [];
  const bundle = await fetch(`${server.url}${script}`, {
    method: "HEAD",
    headers: { "accept-encoding": "gzip" },
  });
  expect(bundle.headers.get("cache-control")).toContain("immutable");
  expect(bundle.headers.get("content-encoding")).toBe("gzip");
});

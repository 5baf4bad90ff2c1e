import { expect, test } from "./support";
import { type Route, Walk } from "./walk/walk";

/** WALK_SEEDS is a seed or a range, such as 7 or 1-20. WALK_STEPS=1 prints every step. */
const { WALK_SEEDS = "1-2", WALK_LEGS = "3", WALK_STEPS } = process.env;
const [first = 1, last = first] = WALK_SEEDS.split("-").map(Number);

// A failure prints what each screen read.
test.use({ screenshot: "off" });

for (let seed = first; seed <= last; seed++) {
  const route: Route = {
    seed,
    start: seed % 2 ? "before round 1" : "in round 1",
    legs: Number(WALK_LEGS),
  };
  test(`walk ${seed}, from ${route.start}: no screen is stale and no write is lost`, async ({
    server,
    devices,
  }) => {
    test.setTimeout(route.legs * 240_000);
    const walk = await Walk.prepare(server, devices, route);
    const faults = await walk.run().catch((error: Error) => [String(error.stack)]);
    console.log(`Walk ${seed}: ${JSON.stringify(walk.figures)}`);
    if (WALK_STEPS) console.log(walk.steps.join("\n"));
    const again = `WALK_SEEDS=${seed} WALK_LEGS=${route.legs} npm run test:e2e -- walk`;
    if (faults.length > 0) throw new Error([again, walk.steps.join("\n"), ...faults].join("\n\n"));
    // A walk that finds none of its buttons would pass every other check.
    const { accepted, givenUp, steps } = walk.figures;
    expect(accepted, "writes that the app accepted").toBeGreaterThan(0);
    expect(givenUp, walk.steps.join("\n")).toBeLessThan(steps / 3);
  });
}

// For each seed, plays an event's rounds and a crowd's entry through the API, and checks each step.
import { Command, InvalidArgumentError } from "commander";
import { type TestServer, startTestServer } from "../server/testing/testServer";
import { gatherCrowd } from "./simulation/entry/crowd";
import { checkCommonMovesWorked, playEntry } from "./simulation/entry/play";
import { SimulatedEvent } from "./simulation/event";
import { playEvent } from "./simulation/play";

function wholeNumber(text: string) {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError("Give a whole number.");
  return Number(text);
}

const { events, seed: firstSeed } = new Command("npm run simulate --")
  .option("--events <count>", "how many events to play", wholeNumber, 20)
  .option("--seed <number>", "the first event's seed; each later one adds 1", wholeNumber, 1)
  .parse()
  .opts<{ events: number; seed: number }>();

const totals: Record<string, number> = {};

interface Run {
  server: TestServer;
  steps: string[];
}

async function watch<Played extends Run>(
  seed: number,
  run: Played,
  play: (run: Played) => Promise<void>,
  describe: (run: Played) => unknown,
) {
  try {
    await play(run);
  } catch (error) {
    // The seed fixes every choice but the server's own draws, so print what actually happened.
    console.error(`Seed ${seed} failed after: ${run.steps.join(", ")}`);
    console.error(JSON.stringify(await describe(run)));
    throw error;
  } finally {
    await run.server.close();
  }
  for (const step of run.steps) totals[step] = (totals[step] ?? 0) + 1;
}

for (let seed = firstSeed; seed < firstSeed + events; seed++) {
  const event = await SimulatedEvent.create(await startTestServer(), seed);
  await watch(seed, event, playEvent, ({ record }) => record);
  await watch(seed, await gatherCrowd(seed), playEntry, (crowd) => crowd.loadSeats());
}

console.table(Object.fromEntries(Object.entries(totals).sort()));
checkCommonMovesWorked(totals, events);
console.log(`${events} events played, and every check held.`);

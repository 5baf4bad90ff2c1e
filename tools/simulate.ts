// Plays seeded events through the API, and checks each step against a record of its own.
import { Command, InvalidArgumentError } from "commander";
import { startTestServer } from "../server/testing/testServer";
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

for (let seed = firstSeed; seed < firstSeed + events; seed++) {
  const server = await startTestServer();
  const event = await SimulatedEvent.create(server, seed);
  try {
    await playEvent(event);
  } catch (error) {
    // The seed fixes every choice but the server's own draws, so print what actually happened.
    console.error(`Seed ${seed} failed after: ${event.steps.join(", ")}`);
    console.error(JSON.stringify(event.record));
    throw error;
  } finally {
    await server.close();
  }
  for (const step of event.steps) totals[step] = (totals[step] ?? 0) + 1;
}

console.table(Object.fromEntries(Object.entries(totals).sort()));
console.log(`${events} events played, and every check held.`);

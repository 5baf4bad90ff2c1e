/** @jest-environment ./testing/wholeApp/environment.mjs */
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { readdirSync } from "node:fs";
import { queryClient } from "../../models/cache";
import { APP_FOLDER, backstage, launch, server, until } from "../../testing/wholeApp";

const routes = readdirSync(APP_FOLDER, { recursive: true, encoding: "utf8" })
  .filter((file) => /(?<!_layout)\.tsx$/.test(file))
  .map(
    (file) => `/${file.replaceAll("\\", "/")}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, "") || "/",
  );

async function runningEvent() {
  const event = await backstage.eventWithPlayers(server, ["Ana", "Bo", "Cy", "Di"]);
  const ana = event.player("Ana");
  const { list } = await backstage.submitNewList(ana);
  await backstage.playRound(event);
  const { matches } = await backstage.publishNextRound(event);
  const match = matches.find(({ nameA, nameB }) => [nameA, nameB].includes("Ana"))!;
  const addressOf = (route: string) =>
    route
      .replace("events/[id]", `events/${event.tournament.id}`)
      .replace("lists/[id]", `lists/${list.id}`)
      .replace("matches/[id]", `matches/${match.id}`)
      .replace("[registrationId]", ana.registrationId)
      .replace("+not-found", "nowhere");
  return { addressOf, people: { organizer: event.organizer, player: ana, visitor: null } };
}

const isSettled = () =>
  queryClient.isFetching() === 0 &&
  screen.queryAllByLabelText(/^Loading/).length === 0 &&
  screen.queryAllByRole("heading").length > 0;

test.each(["organizer", "player", "visitor"] as const)(
  "every route opens for the %s",
  async (who) => {
    const { addressOf, people } = await runningEvent();
    const app = await launch(people[who]);
    await until("the first screen", isSettled);
    for (const route of routes) {
      const address = addressOf(route);
      expect(address).not.toContain("[");
      act(() => router.navigate(address));
      await until(route, isSettled);
      const leadsOn = route === "/sign-in" && who !== "visitor";
      expect(app.getPathname()).toBe(leadsOn ? "/" : address.replace(/seat$/, "live"));
      act(() => router.dismissTo("/"));
    }
  },
);

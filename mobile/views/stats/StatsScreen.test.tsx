import { screen } from "@testing-library/react-native";
import { api } from "../../../core/contracts/api";
import { withRates } from "../../../core/stats/counts";
import { calendarYear } from "../../../core/stats/seasons";
import { answer, goOffline, signInAs } from "../../testing/calls";
import { chooseOption } from "../../testing/chooseOption";
import { press } from "../../testing/press";
import { renderScreen } from "../../testing/renderScreen";
import { ProfileScreen } from "../profile/ProfileScreen";
import { StatsScreen } from "./StatsScreen";

const twoGames = withRates({ games: 2, wins: 1, draws: 1, losses: 0, points: 4, totalVp: 125 });
const factions = [{ ...twoGames, faction: "Orks" }];

function showStats() {
  answer(api.getStats, ({ query, token }) => ({
    season: calendarYear(query.seasonId ?? "2027"),
    seasons: ["2027", "2026"].map(calendarYear),
    player: token ? { ...twoGames, rank: null } : null,
    factions,
  }));
  answer(api.getLeaderboard, ({ query }) => ({
    items: [{ ...twoGames, playerId: "bo", displayName: `Best of ${query.seasonId}`, rank: 1 }],
    nextCursor: null,
  }));
  renderScreen(<StatsScreen />);
}

test("a visitor reads each season's leaderboard and factions, but has no figures", async () => {
  showStats();
  await screen.findByText("Best of 2027");
  chooseOption("Season", "2026");
  await screen.findByText("Best of 2026");
  await press("Faction");
  await screen.findByLabelText(/^Orks, 2 games, win rate 50%/);
  await press("Player");
  await screen.findByRole("button", { name: "Sign in" });
});

test("a player sees how far they are from the leaderboard", async () => {
  await signInAs();
  showStats();
  await press("Player");
  await screen.findByText("After 1 more game");
  expect(screen.getByLabelText("Average VP, 62.5")).toBeTruthy();
});

test("a season that can't be loaded leaves the picker to go back with", async () => {
  showStats();
  await screen.findByText("Best of 2027");
  goOffline();
  chooseOption("Season", "2026");
  await screen.findByText("You're offline");
  chooseOption("Season", "2027");
  await screen.findByText("Best of 2027");
});

test("the profile shows the record over all seasons", async () => {
  await signInAs();
  answer(api.getCareer, () => ({ overall: twoGames, factions, tournaments: [] }));
  renderScreen(<ProfileScreen />);
  await screen.findByLabelText("W-L-D, 1-0-1");
  expect(screen.getByText("Orks")).toBeTruthy();
});

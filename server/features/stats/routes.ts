import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { loadCareer } from "./career";
import { loadFactions } from "./factions";
import { loadLeaderboard, loadPlayerSeason } from "./leaderboard";
import { oneReadAtATime } from "./oneReadAtATime";
import { chooseSeason } from "./seasons";

export const statsRoutes = [
  handle(api.getStats, ({ context: { db, clock }, user, query }) =>
    oneReadAtATime(async () => {
      const { season, seasons } = await chooseSeason(db, clock.now(), query.seasonId);
      return {
        season,
        seasons,
        player: user && (await loadPlayerSeason(db, season.id, user.id)),
        factions: await loadFactions(db, season.id),
      };
    }),
  ),
  handle(api.getLeaderboard, ({ context: { db, clock }, query }) =>
    oneReadAtATime(async () => {
      const { season } = await chooseSeason(db, clock.now(), query.seasonId);
      return loadLeaderboard(db, season.id, query);
    }),
  ),
  handle(api.getCareer, ({ context: { db }, user }) => loadCareer(db, user.id)),
];

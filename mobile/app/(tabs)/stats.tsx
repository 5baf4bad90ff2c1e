export { StatsScreen as default } from "../../views/stats/StatsScreen";

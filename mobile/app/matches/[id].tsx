export { MatchScreen as default } from "../../views/match/MatchScreen";

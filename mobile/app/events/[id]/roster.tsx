export { RosterScreen as default } from "../../../views/roster/RosterScreen";

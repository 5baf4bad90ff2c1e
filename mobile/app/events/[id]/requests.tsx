export { RequestsScreen as default } from "../../../views/events/RequestsScreen";

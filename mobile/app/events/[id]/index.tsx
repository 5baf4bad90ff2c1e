export { EventScreen as default } from "../../../views/events/EventScreen";

export { EventsScreen as default } from "../../views/events/EventsScreen";

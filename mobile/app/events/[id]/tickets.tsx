export { TicketsScreen as default } from "../../../views/tickets/TicketsScreen";

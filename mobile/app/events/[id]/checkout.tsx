export { CheckoutScreen as default } from "../../../views/tickets/CheckoutScreen";

export { LiveScreen as default } from "../../../views/live/LiveScreen";

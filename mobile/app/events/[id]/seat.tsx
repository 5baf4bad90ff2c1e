export { SeatScreen as default } from "../../../views/door/SeatScreen";

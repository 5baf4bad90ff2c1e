export { DoorScreen as default } from "../views/door/DoorScreen";

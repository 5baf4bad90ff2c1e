export { PassScreen as default } from "../views/door/PassScreen";

export { ControlScreen as default } from "../../../views/rounds/ControlScreen";

export { LogScreen as default } from "../../../views/log/LogScreen";

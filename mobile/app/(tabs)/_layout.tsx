export { TabBar as default } from "../../views/shell/TabBar";

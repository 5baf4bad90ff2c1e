export { AppRoot as default } from "../views/shell/AppRoot";

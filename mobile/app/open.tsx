export { AppLinkScreen as default } from "../views/shell/AppLinkScreen";

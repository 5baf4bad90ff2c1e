export { NotFoundScreen as default } from "../views/shell/NotFoundScreen";

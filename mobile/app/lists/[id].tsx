export { ListBuilderScreen as default } from "../../views/lists/ListBuilderScreen";

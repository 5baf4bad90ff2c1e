export { ListsScreen as default } from "../../views/lists/ListsScreen";

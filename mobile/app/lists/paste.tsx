export { PasteScreen as default } from "../../views/lists/PasteScreen";

export { ImportScreen as default } from "../../views/imports/ImportScreen";

export { NewEventScreen as default } from "../../views/editor/EditorScreens";

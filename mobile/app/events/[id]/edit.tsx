export { EditEventScreen as default } from "../../../views/editor/EditorScreens";

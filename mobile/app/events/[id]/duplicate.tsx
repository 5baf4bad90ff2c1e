export { DuplicateEventScreen as default } from "../../../views/editor/EditorScreens";

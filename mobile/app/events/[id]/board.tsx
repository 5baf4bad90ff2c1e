export { BoardScreen as default } from "../../../views/board/BoardScreen";

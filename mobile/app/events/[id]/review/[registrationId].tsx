export { ReviewListScreen as default } from "../../../../views/review/ReviewListScreen";

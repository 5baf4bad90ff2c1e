export { ReviewQueueScreen as default } from "../../../../views/review/ReviewQueueScreen";

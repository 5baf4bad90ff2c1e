export { NotificationsScreen as default } from "../views/notifications/NotificationsScreen";

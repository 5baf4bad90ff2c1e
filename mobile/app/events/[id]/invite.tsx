export { InviteScreen as default } from "../../../views/events/InviteScreen";

export { StaffScreen as default } from "../../../views/staff/StaffScreen";

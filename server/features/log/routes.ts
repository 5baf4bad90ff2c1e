import { api } from "../../../core/contracts/api";
import { read } from "../access/calls";
import { loadLogPage } from "./queries";

export const logRoutes = [read(api.listLog, loadLogPage)];

import { api } from "../../core/contracts/api";
import { byId } from "./cache";
import { useApi } from "./query";

export const useStaff = (id: string) => useApi(api.listStaff, byId(id));

export const usePlayerNotes = (registrationId: string) =>
  useApi(api.listPlayerNotes, byId(registrationId));

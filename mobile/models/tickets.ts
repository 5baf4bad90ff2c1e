import { api } from "../../core/contracts/api";
import { byId } from "./cache";
import { useApi } from "./query";

export const useTicket = (registrationId: string) => useApi(api.getTicket, byId(registrationId));
export const useTickets = (tournamentId: string) => useApi(api.listTickets, byId(tournamentId));
export const useCoupons = (tournamentId: string) => useApi(api.listCoupons, byId(tournamentId));

import { api } from "../../core/contracts/api";
import { invalidate, useAction, useApi } from "./query";

const refresh = { onSuccess: () => invalidate(api.listInvitations) };

export const useInvitations = (id: string) => useApi(api.listInvitations, { params: { id } });

export const useInvite = () => useAction(api.invite, refresh);

export const useRevokeInvitation = () => useAction(api.revokeInvitation, refresh);

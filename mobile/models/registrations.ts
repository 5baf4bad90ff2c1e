import { api } from "../../core/contracts/api";
import type { Endpoint } from "../../core/contracts/endpoint";
import type { Registration, registrationSchema } from "../../core/contracts/registrations";
import { invalidate, useAction, useApi } from "./query";
import { applyRegistration } from "./tournaments";

/** A call that answers with a registration as it now is. */
export const useRegistrationAction = <E extends Endpoint & { reply: typeof registrationSchema }>(
  endpoint: E,
) =>
  useAction(endpoint, {
    onSuccess(reply) {
      applyRegistration(reply as Registration);
      return invalidate(api.listJoinRequests);
    },
  });

export const useJoinRequests = (id: string) => useApi(api.listJoinRequests, { params: { id } });

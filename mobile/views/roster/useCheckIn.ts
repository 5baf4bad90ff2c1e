import { useEffect } from "react";
import { api } from "../../../core/contracts/api";
import type { RosterPlayer } from "../../../core/contracts/roster";
import { useAction } from "../../models/action";
import { byId } from "../../models/cache";

export function useCheckIn({ registrationId, checkedIn }: RosterPlayer) {
  const { mutate, reset, isPending, error, variables } = useAction(api.setCheckIn);
  // A list hands its rows on to other players.
  useEffect(() => reset, [registrationId, reset]);
  return {
    toggle: () => mutate({ ...byId(registrationId), body: { checkedIn: !checkedIn } }),
    isPending,
    // A tick that shows was saved, whatever became of its reply.
    error: variables?.body.checkedIn === checkedIn ? null : error,
  };
}

import { Refusal } from "../../../core/contracts/errors";
import { isOpenToGuests } from "../../../core/guests";
import type { Call, Route } from "../../http/route";

export const needsAccount = () =>
  new Refusal(
    "forbidden",
    "A pass is for its own event. Sign in with your e-mail address to do this.",
  );

/** Keeps guests from every call that isn't theirs, through any call there is. */
export function withGuestScope(route: Route): Route {
  const { endpoint, run } = route;
  if (isOpenToGuests(endpoint)) return route;
  return {
    endpoint,
    async run(input) {
      if ((input as Call<typeof endpoint>).user?.guestOf) throw needsAccount();
      return run(input);
    },
  };
}

import { useStranger } from "../../utils/serverTrust";
import { ExpiredSignIn } from "../account/ExpiredSignIn";
import { StrangerNotice } from "../shell/StrangerNotice";

/** For screens that would otherwise treat their owner as a visitor without saying why. */
export function SignInTrouble() {
  const stranger = useStranger();
  return stranger ? <StrangerNotice stranger={stranger} /> : <ExpiredSignIn />;
}

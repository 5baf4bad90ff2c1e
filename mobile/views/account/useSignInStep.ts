import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useSignIn } from "../../models/signIn";

/** Signs in, and tells a guest what became of their seat. */
export function useSignInStep() {
  const announce = useAnnounce();
  return useSignIn((moved) =>
    announce(
      moved
        ? { tone: "good", message: t("door.guest.moved") }
        : { tone: "attention", message: t("door.guest.notMoved") },
    ),
  );
}

import { router } from "expo-router";
import { useAnnounce } from "../../components";

/** Goes home, closing the screens behind this one, which may still hold the account's data. */
export function useLeaveAccount() {
  const announce = useAnnounce();
  return (message: string) => {
    router.dismissTo("/");
    announce({ tone: "good", message });
  };
}

import type { api } from "../../../core/contracts/api";
import { awaitsPayment, paysAtDoor } from "../../../core/tickets/price";
import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";

/** Gives a seat to somebody who asked, and says so if a ticket is still to be paid. */
export function useAdmit(endpoint: typeof api.admitLateEntry | typeof api.approveJoinRequest) {
  const announce = useAnnounce();
  return useAction(endpoint, {
    onSuccess(seat) {
      if (paysAtDoor(seat)) announce({ tone: "attention", message: t("roster.admittedOwing") });
      if (awaitsPayment(seat)) announce({ message: t("roster.admittedToPay") });
    },
  });
}

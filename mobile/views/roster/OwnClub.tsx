import { useState } from "react";
import type { Registration } from "../../../core/contracts/registrations";
import { ListRow, Sheet } from "../../components";
import { t } from "../../i18n";
import { ClubForm } from "./ClubForm";

/** A player's own club, as a row of their entry. */
export function OwnClub({ registration: { id, club } }: { registration: Registration }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <ListRow
        chevron
        title={club ?? t("roster.player.addClub")}
        subtitle={t("roster.walkIn.clubHint")}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} onClose={close} title={t("roster.player.ownClub")}>
        <ClubForm registrationId={id} club={club} onDone={close} />
      </Sheet>
    </>
  );
}

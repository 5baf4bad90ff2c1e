import Megaphone from "lucide-react-native/icons/megaphone";
import { useState } from "react";
import { Notice, PillButton, Sheet } from "../../components";
import { t } from "../../i18n";
import { useAnnouncement } from "../../models/desk";
import { AnnouncementForm } from "./AnnouncementForm";

interface Props {
  tournamentId: string;
}

export function PinnedAnnouncement({ tournamentId }: Props) {
  const text = useAnnouncement(tournamentId);
  return text ? <Notice tone="attention" icon={Megaphone} message={text} /> : null;
}

export function AnnounceButton({ tournamentId }: Props) {
  const [visible, setVisible] = useState(false);
  const close = () => setVisible(false);
  return (
    <>
      <PillButton
        icon={Megaphone}
        title={t("live.desk.announcement.action")}
        onPress={() => setVisible(true)}
      />
      <Sheet visible={visible} onClose={close} title={t("live.desk.announcement.title")}>
        <AnnouncementForm tournamentId={tournamentId} onDone={close} />
      </Sheet>
    </>
  );
}

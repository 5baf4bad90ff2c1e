import FileDown from "lucide-react-native/icons/file-down";
import { PillButton, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useListsDownload } from "../../models/review";

/** A pill, to stand in a `PillBar`. */
export function DownloadLists({ tournamentId }: { tournamentId: string }) {
  const announce = useAnnounce();
  const download = useListsDownload(({ message }) => announce({ tone: "bad", message }));
  return (
    <PillButton
      title={t("review.download")}
      icon={FileDown}
      loading={download.isPending}
      onPress={() => download.mutate(tournamentId)}
    />
  );
}

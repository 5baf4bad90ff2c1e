import FileDown from "lucide-react-native/icons/file-down";
import { PillButton } from "../../components";
import { t } from "../../i18n";
import { useListsDownload } from "../../models/review";
import { useAnnounceError } from "../shared/useAnnounceError";

/** A pill, to stand in a `PillBar`. */
export function DownloadLists({ tournamentId }: { tournamentId: string }) {
  const onError = useAnnounceError();
  const download = useListsDownload(onError);
  return (
    <PillButton
      title={t("review.download")}
      icon={FileDown}
      loading={download.isPending}
      onPress={() => download.mutate(tournamentId)}
    />
  );
}

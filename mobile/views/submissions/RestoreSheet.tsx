import History from "lucide-react-native/icons/history";
import { listInWords } from "../../../core/rounds/wording";
import { ConfirmSheet } from "../../components";
import { t } from "../../i18n";
import { useEventEntries } from "../../models/listQueries";
import type { ListAlert } from "../../models/submissions";
import { useHasUnsaved } from "../../models/unsavedLists";
import { sentences } from "../armies/wording";

const MOST_NAMED = 3;

interface Props {
  visible: boolean;
  alert: ListAlert;
  /** The edits that would go, in words. */
  change: string;
  onClose: () => void;
  onRestore: () => void;
}

export function RestoreSheet({ alert: { list, submission }, change, onRestore, ...sheet }: Props) {
  const hasUnsaved = useHasUnsaved(list.id);
  const { data: entries = [] } = useEventEntries();
  const leftBehind = entries
    .filter(({ registration }) => registration.listId === list.id)
    .filter(({ registration }) => registration.submittedHash !== submission.contentHash)
    .map(({ tournament }) => tournament.name);
  return (
    <ConfirmSheet
      {...sheet}
      danger
      icon={History}
      title={t("review.restore.title")}
      message={sentences(
        t("review.restore.message", { list: list.name, change }),
        hasUnsaved && t("review.restore.unsaved"),
        leftBehind.length > 0 &&
          t("review.restore.others", { events: listInWords(leftBehind, MOST_NAMED) }),
      )}
      confirmTitle={t("review.restore.confirm")}
      onConfirm={onRestore}
    />
  );
}

import ScrollText from "lucide-react-native/icons/scroll-text";
import { EmptyState, FactRow, Sheet } from "../../components";
import { t } from "../../i18n";
import { useSubmittedList } from "../../models/review";
import { ListFacts } from "../lists/ListFacts";
import { ago } from "../lists/wording";
import { Loaded } from "../shared/Loaded";
import { SnapshotText } from "./SnapshotText";

function Snapshot({ registrationId }: { registrationId: string }) {
  const query = useSubmittedList(registrationId);
  return (
    <Loaded query={query}>
      {({ displayName, submission }) =>
        submission ? (
          <>
            <ListFacts named list={submission}>
              <FactRow label={t("review.player")} value={displayName} />
              <FactRow label={t("review.submitted")} value={ago(submission.submittedAt)} />
            </ListFacts>
            <SnapshotText list={submission} />
          </>
        ) : (
          <EmptyState icon={ScrollText} title={t("review.noList", { name: displayName })} />
        )
      }
    </Loaded>
  );
}

interface Props {
  registrationId: string | null;
  onClose: () => void;
}

/** A player's snapshot. Open it only for someone who is signed in; the server says who may read. */
export function SubmittedListSheet({ registrationId, onClose }: Props) {
  return (
    <Sheet visible={registrationId !== null} onClose={onClose} title={t("review.submittedList")}>
      {registrationId !== null && <Snapshot registrationId={registrationId} />}
    </Sheet>
  );
}

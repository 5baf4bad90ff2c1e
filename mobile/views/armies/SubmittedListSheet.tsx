import ScrollText from "lucide-react-native/icons/scroll-text";
import type { ReactNode } from "react";
import { EmptyState, Sheet } from "../../components";
import { t } from "../../i18n";
import { useSubmittedList } from "../../models/review";
import { Loaded } from "../shared/Loaded";
import { SnapshotFacts } from "./SnapshotFacts";
import { SnapshotText } from "./SnapshotText";

function Snapshot({ registrationId }: { registrationId: string }) {
  const query = useSubmittedList(registrationId);
  return (
    <Loaded query={query}>
      {({ displayName, submission, eventPointsLimit }) =>
        submission ? (
          <>
            <SnapshotFacts
              playerName={displayName}
              submission={submission}
              eventLimit={eventPointsLimit}
            />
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
  /** Shown above the list. */
  children?: ReactNode;
}

/** A player's snapshot. The server says who may read. */
export function SubmittedListSheet({ registrationId, onClose, children }: Props) {
  return (
    <Sheet visible={registrationId !== null} onClose={onClose} title={t("review.submittedList")}>
      {children}
      {registrationId !== null && <Snapshot registrationId={registrationId} />}
    </Sheet>
  );
}

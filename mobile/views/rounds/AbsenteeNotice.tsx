import type { Preview } from "../../../core/contracts/drafts";
import { Notice } from "../../components";
import { t } from "../../i18n";
import { useAttendance } from "./useAttendance";
import type { Generate } from "./useGenerate";
import { usePairAgain } from "./usePairAgain";

interface Props {
  tournamentId: string;
  preview: Preview;
  generate: Generate;
}

/** Whether a draft has those who have not checked in, and the way to the other choice. */
export function AbsenteeNotice({ tournamentId, preview, generate }: Props) {
  const { present, absent, absentNames: names, offersChoice } = useAttendance(tournamentId);
  const { presentOnly = false } = preview.basis;
  const again = usePairAgain(preview, () => generate.runFor(!presentOnly));
  if (presentOnly ? absent === 0 : !offersChoice) return null;
  const title = presentOnly
    ? t("door.checkIn.pairAll", { count: present + absent })
    : t("door.checkIn.pairPresent", { count: present });
  return (
    <>
      <Notice
        tone="neutral"
        title={t("door.checkIn.missing", { count: absent })}
        message={t(presentOnly ? "door.checkIn.leftOut" : "door.checkIn.paired", { names })}
        actions={[{ title, loading: generate.isPending, onPress: again.ask }]}
      />
      {again.question}
    </>
  );
}

import { useState } from "react";
import { api } from "../../../core/contracts/api";
import { Notice, Sheet } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { WalkInForm } from "./WalkInForm";

interface Props {
  tournamentId: string;
  visible: boolean;
  onClose: () => void;
}

/** After each player the form starts afresh, for the next one in the queue. */
function AddOneByOne({ tournamentId }: Pick<Props, "tournamentId">) {
  const add = useAction(api.addWalkIns);
  const [added, setAdded] = useState<string[]>([]);
  const latest = added.at(-1);
  return (
    <>
      {!!latest && <Notice tone="good" message={t("roster.walkIn.added", { name: latest })} />}
      <WalkInForm
        key={added.length}
        submitTitle={t("roster.walkIn.add")}
        saving={add}
        onSubmit={(walkIn) =>
          add.mutate(
            { params: { id: tournamentId }, body: { walkIns: [walkIn] } },
            { onSuccess: () => setAdded([...added, walkIn.displayName]) },
          )
        }
      />
    </>
  );
}

export function AddWalkInSheet({ tournamentId, ...sheet }: Props) {
  return (
    <Sheet {...sheet} title={t("roster.walkIn.title")} subtitle={t("roster.walkIn.hint")}>
      <AddOneByOne tournamentId={tournamentId} />
    </Sheet>
  );
}

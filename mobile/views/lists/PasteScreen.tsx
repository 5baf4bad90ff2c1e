import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { screenPaths } from "../../../core/screenPaths";
import { Screen } from "../../components";
import { t } from "../../i18n";
import { useLists } from "../../models/lists";
import { randomId } from "../../utils/randomId";
import { useSession } from "../../utils/session";
import { ListProblems } from "../armies/ListProblems";
import type { PasteParams } from "../armies/listPaths";
import { SignInPrompt } from "../shared/SignInPrompt";
import { PasteButtons } from "./PasteButtons";
import { PasteFields, Understood } from "./PasteFields";
import { VersionPreview } from "./VersionPreview";
import { usePasteOutcome } from "./usePasteOutcome";
import { usePastedList } from "./usePastedList";

function PasteForm() {
  const params = useLocalSearchParams<PasteParams>();
  const edited = useLists().data?.find(({ id }) => params.edit && id === params.list);
  const pasted = usePastedList(params.list ?? "new", edited?.rawText);
  // Made once, so that a second tap saves the same list.
  const [newId] = useState(randomId);
  const outcome = usePasteOutcome(pasted, params, newId);
  const { list, earlier, events } = outcome;
  const limits = new Set(events.map(({ tournament }) => tournament.pointsLimit));

  return (
    <Screen
      scroll
      title={t(earlier ? "lists.paste.newVersion" : "lists.paste.title")}
      subtitle={earlier?.name}
      parent={screenPaths.lists}
      footer={<PasteButtons outcome={outcome} newId={newId} onTaken={pasted.forget} />}
    >
      <PasteFields pasted={pasted} />
      {list &&
        [...limits].map((limit) => <ListProblems key={limit} own list={list} eventLimit={limit} />)}
      {earlier ? (
        <VersionPreview outcome={outcome} earlier={earlier} />
      ) : (
        <Understood pasted={pasted} />
      )}
    </Screen>
  );
}

export function PasteScreen() {
  if (useSession().user) return <PasteForm />;
  return (
    <Screen title={t("lists.paste.title")} parent={screenPaths.lists}>
      <SignInPrompt message={t("lists.signIn")} />
    </Screen>
  );
}

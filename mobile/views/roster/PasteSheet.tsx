import { type RefObject, useDeferredValue, useMemo, useRef, useState } from "react";
import { api } from "../../../core/contracts/api";
import { MAX_PLAYERS } from "../../../core/contracts/tournaments";
import { MAX_PASTE_CHARACTERS, parseWalkIns } from "../../../core/roster/parseWalkIns";
import { Button, Sheet, TextField, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ActionError } from "../shared/ActionError";
import { PastedLines } from "./PastedLines";

interface Props {
  tournamentId: string;
  takenNames: string[];
  onClose: () => void;
}

function PasteForm({
  tournamentId,
  takenNames,
  onClose,
  kept,
}: Props & { kept: RefObject<string> }) {
  const announce = useAnnounce();
  const add = useAction(api.addWalkIns);
  const [text, setText] = useState(kept.current);
  // Fixed at opening, or the players would turn into their own duplicates while they are saved.
  const [taken] = useState(takenNames);
  const settled = useDeferredValue(text);
  const tooLong = settled.length > MAX_PASTE_CHARACTERS;
  const lines = useMemo(
    () => (tooLong ? [] : parseWalkIns(settled, taken)),
    [settled, taken, tooLong],
  );
  const walkIns = lines.flatMap((line) => (line.kind === "player" ? line.walkIn : []));
  const count = walkIns.length;
  const tooMany =
    count > MAX_PLAYERS ? t("roster.paste.tooMany", { count, limit: MAX_PLAYERS }) : undefined;

  function finish() {
    kept.current = "";
    announce({ tone: "good", message: t("roster.paste.added", { count }) });
    onClose();
  }

  return (
    <>
      <TextField
        multiline
        autoFocus
        autoCorrect={false}
        numberOfLines={6}
        label={t("roster.paste.label")}
        hint={t("roster.paste.hint")}
        placeholder={t("roster.paste.example")}
        error={tooLong ? t("roster.paste.tooLong") : tooMany}
        value={text}
        onChange={(typed) => setText((kept.current = typed))}
        inputStyle={{ maxHeight: 180 }}
      />
      <ActionError error={add.error} />
      <Button
        title={count > 0 ? t("roster.paste.add", { count }) : t("roster.paste.addNone")}
        disabled={
          count === 0 ||
          !!tooMany ||
          text !== settled ||
          lines.some(({ kind }) => kind === "problem")
        }
        loading={add.isPending}
        onPress={() =>
          add.mutate({ params: { id: tournamentId }, body: { walkIns } }, { onSuccess: finish })
        }
      />
      <PastedLines lines={lines} />
    </>
  );
}

export function PasteSheet({ visible, ...props }: Props & { visible: boolean }) {
  // The text outlives the sheet, so that a stray tap beside it loses nothing.
  const kept = useRef("");
  return (
    <Sheet tall visible={visible} onClose={props.onClose} title={t("roster.paste.title")}>
      <PasteForm {...props} kept={kept} />
    </Sheet>
  );
}

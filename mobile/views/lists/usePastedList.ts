import { useMemo, useState } from "react";
import { listText } from "../../../core/contracts/lists";
import { listFromText, parseArmyList } from "../../../core/lists";
import { t } from "../../i18n";
import { pastedText } from "../../models/typed";
import { useDeviceWriter } from "../shared/useDeviceWriter";

export type PastedList = ReturnType<typeof usePastedList>;

/** A paste field's text and what it reads as. The text is kept under `place` until `forget`. */
export function usePastedList(place: string, startingText = "") {
  const write = useDeviceWriter();
  const [text, setText] = useState(() => pastedText.get(place) || startingText);
  const [disposition, setDisposition] = useState<string>();

  const reading = useMemo(() => {
    const checked = listText.safeParse(text);
    if (!checked.success) return { error: checked.error.issues[0]?.message };
    if (text.trim() === "") return {};
    const read = parseArmyList(checked.data);
    return { list: listFromText(checked.data, read, t("lists.untitled")), read };
  }, [text]);

  return {
    text,
    error: reading.error,
    read: reading.read,
    list: reading.list && { ...reading.list, disposition: disposition ?? reading.list.disposition },
    chosenDisposition: disposition,
    setDisposition,
    setText(typed: string) {
      setText(typed);
      setDisposition(undefined);
      if (listText.safeParse(typed).success) void write(() => pastedText.keep(place, typed));
    },
    forget: () => pastedText.keep(place, ""),
  };
}

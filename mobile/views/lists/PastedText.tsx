import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { useDeferredValue, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { type ListContent, listAsText } from "../../../core/lists";
import { Button, Group, Notice, Section, Sheet, Text } from "../../components";
import { t } from "../../i18n";
import { useDeviceWriter } from "../shared/useDeviceWriter";
import { PasteFields } from "./PasteFields";
import { useListFields } from "./useListForm";
import { usePastedList } from "./usePastedList";

function PasteOver({ listId, onDone }: { listId: string; onDone: () => void }) {
  const { getValues, reset } = useListFields();
  const write = useDeviceWriter();
  const pasted = usePastedList(listId, getValues("rawText"));

  function replaceList() {
    const { list, read } = pasted;
    if (!list || !read) return;
    // What the text leaves out stays as the player had it.
    const earlier = getValues();
    reset(
      {
        ...list,
        source: earlier.source === "import" ? "import" : "paste",
        name: earlier.name || list.name,
        faction: list.faction || earlier.faction,
        detachments: list.detachments.length > 0 ? list.detachments : earlier.detachments,
        disposition: list.disposition || earlier.disposition,
        pointsLimit: read.pointsLimit ? list.pointsLimit : earlier.pointsLimit,
      },
      { keepDefaultValues: true },
    );
    void write(pasted.forget);
    onDone();
  }

  return (
    <>
      <PasteFields pasted={pasted} />
      <Button title={t("lists.paste.use")} disabled={!pasted.list} onPress={replaceList} />
    </>
  );
}

function Original() {
  const { control } = useListFields();
  // Comparing reads the whole text again, which must not hold up typing.
  const values = useDeferredValue(useWatch({ control }) as ListContent);
  const [shown, setShown] = useState(false);
  const outdated = useMemo(() => listAsText(values).originalOutdated, [values]);
  return (
    <Section
      title={t("lists.builder.pastedText")}
      trailing={
        <Button
          compact
          variant="plain"
          title={t(shown ? "lists.builder.hideText" : "lists.builder.showText")}
          onPress={() => setShown(!shown)}
        />
      }
    >
      {outdated && <Notice tone="neutral" message={t("lists.builder.textOutdated")} />}
      <Group padded>
        <Text quiet selectable numberOfLines={shown ? undefined : 4}>
          {values.rawText.trim()}
        </Text>
      </Group>
    </Section>
  );
}

/** The original of a pasted list, and the way to replace the list with a newer export. */
export function PastedText({ listId }: { listId: string }) {
  const { control } = useListFields();
  const rawText = useWatch({ control, name: "rawText" });
  const [pasting, setPasting] = useState(false);
  const title = t(rawText === "" ? "lists.builder.pasteOver" : "lists.builder.editText");
  return (
    <>
      {rawText !== "" && <Original />}
      <Button
        variant="tinted"
        tone="neutral"
        icon={ClipboardPaste}
        title={title}
        onPress={() => setPasting(true)}
      />
      <Sheet tall visible={pasting} onClose={() => setPasting(false)} title={title}>
        <PasteOver listId={listId} onDone={() => setPasting(false)} />
      </Sheet>
    </>
  );
}

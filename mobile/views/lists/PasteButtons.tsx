import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { type ListContent, withUnitLines } from "../../../core/lists";
import { screenPaths } from "../../../core/screenPaths";
import { Button, type ButtonProps, Row, Text, goBack, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { saveList } from "../../models/lists";
import { discardUnsaved, keepUnsaved } from "../../models/unsavedLists";
import { listPaths } from "../armies/listPaths";
import { useDeviceWriter } from "../shared/useDeviceWriter";
import { useSubmitToEvents } from "../submissions/useSubmitToEvents";
import type { PasteOutcome } from "./usePasteOutcome";

interface Props {
  outcome: PasteOutcome;
  /** For a list that the paste makes. */
  newId: string;
  /** The text has become a list, saved or not. */
  onTaken(): Promise<unknown>;
}

export function PasteButtons({ outcome, newId, onTaken }: Props) {
  const { list, earlier, events, question, isSame } = outcome;
  const announce = useAnnounce();
  const write = useDeviceWriter();
  const submitTo = useSubmitToEvents();
  const resubmits = events.every(({ registration }) => registration.listId === earlier?.id);

  async function store(content: ListContent) {
    if (earlier && isSame) return earlier;
    const source = earlier?.source === "import" ? "import" : "paste";
    const id = earlier?.id ?? newId;
    const saved = await saveList(id, { ...content, source }, earlier?.contentHash ?? null);
    await discardUnsaved(id);
    return saved;
  }

  async function save(content: ListContent, submits: boolean) {
    const saved = await store(content);
    // Queued before the screen goes, so that the list never shows as changed in between.
    const submitted = submits && submitTo(events.map((event) => ({ ...event, list: saved })));
    await onTaken();
    goBack(screenPaths.lists);
    if (submitted) return submitted;
    if (!isSame)
      announce({ tone: "good", message: t("lists.builder.saved", { list: saved.name }) });
  }

  async function correct(content: ListContent) {
    const values = { ...withUnitLines(content), source: "paste" as const };
    await keepUnsaved({ listId: newId, values, baseHash: null });
    await onTaken();
    router.replace(listPaths.build(newId));
  }

  const [isBusy, setBusy] = useState(false);
  const doing = (title: string, task: (content: ListContent) => Promise<unknown>) => ({
    title,
    disabled: !list || isBusy,
    onPress() {
      setBusy(true);
      void write(async () => list && task(list)).finally(() => setBusy(false));
    },
  });
  const saveOnly = doing(t(isSame ? "lists.paste.done" : "common.save"), (it) => save(it, false));
  const saveAndSubmit = doing(
    resubmits
      ? t("lists.paste.resubmitTo", { count: events.length })
      : t("lists.paste.saveAndSubmit"),
    (it) => save(it, true),
  );
  const buttons: ButtonProps[] = question
    ? [
        { title: t("lists.paste.updateNo"), onPress: () => outcome.answer(false) },
        { title: t("lists.paste.updateYes"), onPress: () => outcome.answer(true) },
      ]
    : [
        ...(earlier ? [] : [doing(t("lists.paste.correct"), correct)]),
        ...(earlier || events.length === 0 ? [saveOnly] : []),
        ...(events.length > 0 ? [saveAndSubmit] : []),
      ];

  return (
    <>
      {question && (
        <Text role="status" variant="heading" center>
          {t("lists.paste.update", { list: question.name })}
        </Text>
      )}
      <Row gap="small">
        {buttons.map((button, index) => (
          <Button
            key={button.title}
            variant={index === buttons.length - 1 ? "filled" : "tinted"}
            style={styles.share}
            {...button}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ share: { flex: 1 } });

import Undo from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { StyleSheet } from "react-native";
import { screenPaths } from "../../../core/screenPaths";
import { Button, ConfirmSheet, Row, Screen, goBack, useAnnounce } from "../../components";
import { t } from "../../i18n";
import type { DeviceList } from "../../models/lists";
import { useHasUnsaved } from "../../models/unsavedLists";
import { useDeviceWriter } from "../shared/useDeviceWriter";
import { ChangedListAlerts } from "../submissions/ChangedListAlerts";
import { HeaderFields } from "./HeaderFields";
import { ListTools } from "./ListTools";
import { PasteNewVersion } from "./PasteNewVersion";
import { PastedText } from "./PastedText";
import { RunningTotal } from "./RunningTotal";
import { UnitFields } from "./UnitFields";
import { useListForm } from "./useListForm";

export function ListBuilder({ listId, list }: { listId: string; list?: DeviceList }) {
  const announce = useAnnounce();
  const write = useDeviceWriter();
  const { form, save, discard } = useListForm(listId, list);
  const unsaved = useHasUnsaved(listId);
  const [discarding, setDiscarding] = useState(false);
  const [discards, setDiscards] = useState(0);
  const [saving, setSaving] = useState(false);

  async function saveAndLeave() {
    if (list && !unsaved) return goBack(screenPaths.lists);
    setSaving(true);
    const saved = await save().finally(() => setSaving(false));
    if (!saved) return announce({ tone: "bad", message: t("lists.builder.fixErrors") });
    announce({ tone: "good", message: t("lists.builder.saved", { list: saved.name }) });
    goBack(screenPaths.lists);
  }

  function discardEdits() {
    setDiscarding(false);
    discard();
    setDiscards(discards + 1);
    if (!list) goBack(screenPaths.lists);
  }

  return (
    <FormProvider {...form}>
      <Screen
        scroll
        title={t(list ? "lists.builder.editTitle" : "lists.builder.newTitle")}
        subtitle={unsaved ? t("lists.builder.unsavedKept") : undefined}
        parent={screenPaths.lists}
        actions={
          unsaved ? (
            <Button
              compact
              variant="plain"
              title={t("lists.builder.discard")}
              onPress={() => setDiscarding(true)}
            />
          ) : (
            list && <ListTools list={list} />
          )
        }
        footer={
          <Row gap="large">
            <RunningTotal />
            <Button
              title={t("common.save")}
              disabled={saving}
              onPress={() => write(saveAndLeave)}
              style={styles.save}
            />
          </Row>
        }
      >
        <ChangedListAlerts listId={listId} disabled={unsaved} />
        {list && <PasteNewVersion listId={listId} />}
        <HeaderFields />
        {/* What was removed belongs to the edits, and goes when they are discarded. */}
        <UnitFields key={discards} />
        <PastedText listId={list && !unsaved ? listId : undefined} />
      </Screen>
      <ConfirmSheet
        danger
        visible={discarding}
        onClose={() => setDiscarding(false)}
        icon={Undo}
        title={t("lists.builder.discardTitle")}
        confirmTitle={t("lists.builder.discard")}
        onConfirm={discardEdits}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ save: { minWidth: 96 } });

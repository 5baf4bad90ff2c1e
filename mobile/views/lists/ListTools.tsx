import { router } from "expo-router";
import ClipboardCopy from "lucide-react-native/icons/clipboard-copy";
import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { listAsText, withUnitLines } from "../../../core/lists";
import { screenPaths } from "../../../core/screenPaths";
import { ConfirmSheet, IconButton, goBack, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { type DeviceList, deleteList } from "../../models/lists";
import { keepUnsaved } from "../../models/unsavedLists";
import { copyText } from "../../utils/clipboard";
import { randomId } from "../../utils/randomId";
import { listPaths } from "../armies/listPaths";
import { copyName } from "../armies/wording";
import { useDeviceWriter } from "../shared/useDeviceWriter";

/** The header's buttons for a saved list. */
export function ListTools({ list }: { list: DeviceList }) {
  const announce = useAnnounce();
  const write = useDeviceWriter();
  const [deleting, setDeleting] = useState(false);

  async function copyAsText() {
    const copied = await copyText(listAsText(list).text);
    announce(
      copied
        ? { tone: "good", message: t("common.copied") }
        : { tone: "bad", message: t("lists.builder.copyFailed") },
    );
  }

  async function duplicate() {
    const listId = randomId();
    const source = list.rawText === "" ? "builder" : "paste";
    await keepUnsaved({
      listId,
      baseHash: null,
      values: { ...withUnitLines(list), source, name: copyName(list) },
    });
    router.replace(listPaths.build(listId));
  }

  async function remove() {
    setDeleting(false);
    goBack(screenPaths.lists);
    await deleteList(list);
    announce({ message: t("lists.builder.deleted", { list: list.name }) });
  }

  return (
    <>
      <IconButton icon={ClipboardCopy} label={t("lists.builder.copyText")} onPress={copyAsText} />
      <IconButton
        icon={Copy}
        label={t("lists.builder.duplicate")}
        onPress={() => write(duplicate)}
      />
      <IconButton
        icon={Trash}
        label={t("lists.builder.delete")}
        onPress={() => setDeleting(true)}
      />
      <ConfirmSheet
        danger
        visible={deleting}
        onClose={() => setDeleting(false)}
        icon={Trash}
        title={t("lists.builder.deleteTitle", { list: list.name })}
        message={t("lists.builder.deleteMessage")}
        confirmTitle={t("common.delete")}
        onConfirm={() => write(remove)}
      />
    </>
  );
}

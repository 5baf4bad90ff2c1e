import { router } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { Button, Notice } from "../../components";
import { t } from "../../i18n";
import { pastedText } from "../../models/typed";
import { listPaths } from "../armies/listPaths";
import { useDeviceWriter } from "../shared/useDeviceWriter";

/** The way to a newer export of a saved list, or back to one that was left unsaved. */
export function PasteNewVersion({ listId }: { listId: string }) {
  const write = useDeviceWriter();
  const onPress = () => router.push(listPaths.paste({ list: listId }));
  if (!pastedText.use(listId)) {
    const title = t("lists.paste.newVersion");
    return <Button variant="tinted" icon={ClipboardPaste} title={title} onPress={onPress} />;
  }
  const discard = () => void write(() => pastedText.keep(listId, ""));
  return (
    <Notice
      tone="attention"
      message={t("lists.builder.textWaiting")}
      actions={[
        { title: t("lists.builder.continueText"), onPress },
        { title: t("lists.builder.discard"), onPress: discard },
      ]}
    />
  );
}

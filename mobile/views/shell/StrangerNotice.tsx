import { router } from "expo-router";
import { Notice } from "../../components";
import { t } from "../../i18n";
import { canChooseServer } from "../../utils/serverAddress";
import { type Finding, acceptStranger } from "../../utils/serverTrust";

export function StrangerNotice({ stranger }: { stranger: Finding }) {
  const changeAddress = {
    title: t("connection.stranger.changeAddress"),
    onPress: () => router.navigate("/settings"),
  };
  return (
    <Notice
      tone="attention"
      title={t("connection.stranger.title")}
      message={t("connection.stranger.message")}
      actions={[
        ...(canChooseServer ? [changeAddress] : []),
        { title: t("connection.stranger.accept"), onPress: () => void acceptStranger(stranger) },
      ]}
    />
  );
}

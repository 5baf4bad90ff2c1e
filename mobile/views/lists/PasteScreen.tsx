import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { screenPaths } from "../../../core/screenPaths";
import { Button, Row, Screen, goBack, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { keepDraft } from "../../models/listDrafts";
import { saveList } from "../../models/lists";
import { randomId } from "../../utils/randomId";
import { useSession } from "../../utils/session";
import { listPaths } from "../armies/listPaths";
import { SignInPrompt } from "../shared/SignInPrompt";
import { useDeviceWriter } from "../shared/useDeviceWriter";
import { PasteFields } from "./PasteFields";
import { usePastedList } from "./usePastedList";

function PasteForm() {
  const announce = useAnnounce();
  const write = useDeviceWriter();
  const pasted = usePastedList("new");
  // Made once, so that a second tap saves the same list.
  const [listId] = useState(randomId);
  const values = pasted.list && { ...pasted.list, source: "paste" as const };

  async function save() {
    if (!values) return;
    await saveList(listId, values, null);
    await pasted.forget();
    announce({ tone: "good", message: t("lists.builder.saved", { list: values.name }) });
    goBack(screenPaths.lists);
  }

  async function correct() {
    if (!values) return;
    await keepDraft({ listId, values, baseHash: null });
    await pasted.forget();
    router.replace(listPaths.build(listId));
  }

  return (
    <Screen
      scroll
      title={t("lists.paste.title")}
      parent={screenPaths.lists}
      footer={
        <Row gap="small">
          <Button
            variant="tinted"
            title={t("lists.paste.correct")}
            disabled={!values}
            onPress={() => write(correct)}
            style={styles.half}
          />
          <Button
            title={t("common.save")}
            disabled={!values}
            onPress={() => write(save)}
            style={styles.half}
          />
        </Row>
      }
    >
      <PasteFields pasted={pasted} />
    </Screen>
  );
}

export function PasteScreen() {
  const { user } = useSession();
  if (user) return <PasteForm key={user.id} />;
  return (
    <Screen title={t("lists.paste.title")} parent={screenPaths.lists}>
      <SignInPrompt message={t("lists.signIn")} />
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });

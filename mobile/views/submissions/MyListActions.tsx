import { type Href, router } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Pencil from "lucide-react-native/icons/pencil";
import Repeat from "lucide-react-native/icons/repeat";
import Send from "lucide-react-native/icons/send";
import { StyleSheet } from "react-native";
import type { Registration } from "../../../core/contracts/registrations";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isListWanting } from "../../../core/submissions/review";
import { type Action, Button, Column, Row, Text } from "../../components";
import { t } from "../../i18n";
import { useLists } from "../../models/lists";
import { listPaths } from "../armies/listPaths";
import { useListDeadline } from "../armies/useListDeadline";
import { describeLateRequest, useLateRequestAction } from "./lateRequest";

interface Props {
  tournament: Tournament;
  registration: Registration;
  onSubmit: () => void;
  onAsk: () => void;
  onLeave: () => void;
}

/** What the player can still do about their list, and until when. */
export function MyListActions({ tournament, registration, onSubmit, onAsk, onLeave }: Props) {
  const { listId, listStatus } = registration;
  const deadline = useListDeadline(tournament, registration);
  const lateRequest = useLateRequestAction(registration, onAsk);
  const list = useLists().data?.find(({ id }) => id === listId);

  const whileOpen: Action[] =
    listStatus === "none"
      ? [{ title: t("lists.submit.open"), icon: Send, onPress: onSubmit }]
      : [{ title: t("lists.submit.another"), icon: Repeat, onPress: onSubmit }];
  const go = (path: Href) => () => {
    onLeave();
    router.push(path);
  };
  if (list) {
    const paste = listPaths.paste({ list: list.id, event: tournament.id });
    whileOpen.unshift(
      { title: t("lists.paste.newVersion"), icon: ClipboardPaste, onPress: go(paste) },
      { title: t("lists.mine.edit"), icon: Pencil, onPress: go(listPaths.edit(list.id)) },
    );
  }
  return (
    <Column gap="small">
      <Text variant="caption" quiet>
        {deadline.sentence} {describeLateRequest(registration)}
      </Text>
      <Row wrap gap="small">
        {(deadline.closed ? [lateRequest] : whileOpen).map((action, index) => (
          <Button
            key={action.title}
            compact
            variant={isListWanting(registration) && index === 0 ? "filled" : "tinted"}
            style={styles.action}
            {...action}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });

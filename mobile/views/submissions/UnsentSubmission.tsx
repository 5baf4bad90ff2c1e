import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useState } from "react";
import { StyleSheet } from "react-native";
import type { EventEntry } from "../../../core/contracts/submissions";
import { type Action, Button, Notice, space } from "../../components";
import { t } from "../../i18n";
import type { ListChange } from "../../models/listOutbox";
import { takeBackSubmissions } from "../../models/submissions";
import { useSession } from "../../utils/session";
import { useListDeadline } from "../armies/useListDeadline";
import { ago, sentences } from "../armies/wording";
import { useDeviceWriter } from "../shared/useDeviceWriter";
import { LateRequestSheet } from "./LateRequestSheet";
import { describeLateRequest, useLateRequestAction } from "./lateRequest";

interface Props {
  attempt: ListChange<"submit">;
  /** What the device knows of the event; nothing once the player is out of it. */
  entry?: EventEntry;
}

interface NoticeProps {
  attempt: Props["attempt"];
  late?: boolean;
  more?: string;
  actions?: Action[];
}

function AttemptNotice({ attempt: { item, refusal }, late, more, actions = [] }: NoticeProps) {
  const write = useDeviceWriter();
  const { signedIn } = useSession();
  const forget = () =>
    write(() =>
      takeBackSubmissions(({ registrationId }) => registrationId === item.registrationId),
    );
  const names = { event: item.eventName, list: item.list.name };

  if (!refusal && !late) {
    return (
      <Notice
        icon={CloudUpload}
        title={t("lists.attempt.pending", names)}
        message={sentences(
          t(`lists.attempt.${signedIn ? "pendingMessage" : "pendingSignIn"}`, names),
          more,
        )}
      >
        <Button
          compact
          variant="plain"
          title={t("lists.attempt.cancel")}
          onPress={forget}
          style={styles.cancel}
        />
      </Notice>
    );
  }
  // Without an answer, the list may have arrived in time and only the reply been lost.
  const lateness = t(refusal ? "lists.attempt.lateMessage" : "lists.attempt.unanswered", names);
  return (
    <Notice
      tone="bad"
      title={t(late ? "lists.attempt.late" : "lists.attempt.refused", names)}
      message={sentences(late ? lateness : refusal?.message, more)}
      actions={[...actions, { title: t("lists.dismiss"), onPress: forget }]}
    />
  );
}

function AttemptInEvent({ attempt, entry }: Required<Props>) {
  const { tournament, registration, submission } = entry;
  const deadline = useListDeadline(tournament, registration);
  const [asking, setAsking] = useState(false);
  const lateRequest = useLateRequestAction(registration, () => setAsking(true));
  const late = attempt.refusal ? attempt.refusal.code === "deadline" : deadline.closed;
  const standing = sentences(
    submission
      ? t("lists.alert.stands", { when: ago(submission.submittedAt) })
      : t("lists.attempt.nothingStands"),
    describeLateRequest(registration),
  );
  return (
    <>
      <AttemptNotice
        attempt={attempt}
        late={late}
        more={late || attempt.refusal ? standing : deadline.sentence}
        actions={deadline.closed ? [lateRequest] : []}
      />
      <LateRequestSheet
        visible={asking}
        tournament={tournament}
        registration={registration}
        listId={attempt.item.list.id}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

/** A submission that waits for a connection, or that didn't count. It says which version stands. */
export function UnsentSubmission({ attempt, entry }: Props) {
  return entry ? (
    <AttemptInEvent attempt={attempt} entry={entry} />
  ) : (
    <AttemptNotice attempt={attempt} />
  );
}

const styles = StyleSheet.create({
  cancel: { alignSelf: "flex-start", paddingHorizontal: 0, marginVertical: -space.small },
});

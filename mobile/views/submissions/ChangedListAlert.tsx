import FileDiff from "lucide-react-native/icons/file-diff";
import History from "lucide-react-native/icons/history";
import Send from "lucide-react-native/icons/send";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { compareLists } from "../../../core/lists";
import { Button, Column, Notice, Row, Sheet, Text } from "../../components";
import { t } from "../../i18n";
import type { ListAlert } from "../../models/submissions";
import { useHasUnsaved } from "../../models/unsavedLists";
import { ListDifferences } from "../armies/ListDifferences";
import { describeProblem, useListProblems } from "../armies/ListProblems";
import { useListDeadline } from "../armies/useListDeadline";
import { ago, describeChange, sentences } from "../armies/wording";
import { LateRequestSheet } from "./LateRequestSheet";
import { RestoreSheet } from "./RestoreSheet";
import { describeLateRequest, useLateRequestAction } from "./lateRequest";

interface Props {
  alert: ListAlert;
  sending: boolean;
  disabled?: boolean;
  onResubmit: () => void;
  onRestore: () => void;
}

export function ChangedListAlert({ alert, sending, disabled, onResubmit, onRestore }: Props) {
  const { tournament, registration, submission, list } = alert;
  const [sheet, setSheet] = useState<"compare" | "restore" | "ask">();
  const close = () => setSheet(undefined);
  const change = useMemo(() => describeChange(compareLists(submission, list)), [submission, list]);
  const deadline = useListDeadline(tournament, registration);
  const lateRequest = useLateRequestAction(registration, () => setSheet("ask"));
  const hasUnsaved = useHasUnsaved(list.id);
  const problems = useListProblems(list, tournament.pointsLimit);

  const resubmit = { title: t("lists.alert.resubmit"), icon: Send, loading: sending, disabled };
  const main = deadline.closed
    ? { ...lateRequest, disabled }
    : { ...resubmit, onPress: onResubmit };
  const compare = { title: t("lists.alert.compare"), onPress: () => setSheet("compare") };
  const restore = {
    title: t("lists.alert.restore"),
    label: t("lists.alert.restore"),
    onPress: () => setSheet("restore"),
    // The organizer could still accept the version that Restore would discard.
    disabled: disabled || sending || registration.reopenRequested,
  };
  const standing = sentences(
    deadline.sentence,
    deadline.closed && t("lists.alert.stands", { when: ago(submission.submittedAt) }),
    deadline.closed && describeLateRequest(registration),
    hasUnsaved && !disabled && t("lists.alert.unsaved"),
  );
  const closingFirst = (action: () => void) => () => {
    close();
    action();
  };

  return (
    <>
      <Notice
        tone="attention"
        icon={FileDiff}
        title={t("lists.alert.title", { event: tournament.name })}
        message={t("lists.alert.change", { list: list.name, change })}
      >
        <Column>
          {problems.map((problem) => (
            <Text key={problem.code} bold tone="attention">
              {describeProblem(problem)}
            </Text>
          ))}
          <Text tone="attention">{standing}</Text>
        </Column>
        {/* On a narrow phone the main button takes a line, and the other two share the next. */}
        <Row wrap gap="tiny">
          <Button compact tone="attention" {...main} style={styles.grow} />
          <Row wrap style={styles.grow}>
            {[compare, { ...restore, title: t("lists.alert.restoreShort") }].map((action) => (
              <Button
                key={action.title}
                compact
                variant="plain"
                tone="attention"
                {...action}
                style={styles.grow}
              />
            ))}
          </Row>
        </Row>
      </Notice>
      <Sheet
        visible={sheet === "compare"}
        // It may report its closing after another sheet has taken its place.
        onClose={() => setSheet((open) => (open === "compare" ? undefined : open))}
        title={t("lists.compare.title")}
        subtitle={t("lists.compare.sinceSubmitted", { event: tournament.name })}
      >
        <ListDifferences before={submission} after={list} eventLimit={tournament.pointsLimit} />
        <Column gap="small">
          <Button {...main} onPress={closingFirst(main.onPress)} />
          <Button {...restore} variant="tinted" icon={History} />
        </Column>
      </Sheet>
      <RestoreSheet
        visible={sheet === "restore"}
        alert={alert}
        change={change}
        onClose={close}
        onRestore={closingFirst(onRestore)}
      />
      <LateRequestSheet
        visible={sheet === "ask"}
        tournament={tournament}
        registration={registration}
        onClose={close}
      />
    </>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, flexShrink: 1 } });

import FileDiff from "lucide-react-native/icons/file-diff";
import History from "lucide-react-native/icons/history";
import Send from "lucide-react-native/icons/send";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { compareLists, pointsOver } from "../../../core/lists";
import { Button, Column, Notice, Row, Sheet, Text } from "../../components";
import { t } from "../../i18n";
import { useHasDraft } from "../../models/listDrafts";
import type { ListAlert } from "../../models/submissions";
import { ListDifferences } from "../armies/ListDifferences";
import { useListDeadline } from "../armies/useListDeadline";
import { ago, describeChange, figure, sentences } from "../armies/wording";
import { useAskToReopen } from "./useAskToReopen";

interface Props {
  alert: ListAlert;
  sending: boolean;
  disabled?: boolean;
  onResubmit: () => void;
  onRestore: () => void;
}

export function ChangedListAlert({ alert, sending, disabled, onResubmit, onRestore }: Props) {
  const { tournament, registration, submission, list } = alert;
  const [comparing, setComparing] = useState(false);
  const change = useMemo(() => describeChange(compareLists(submission, list)), [submission, list]);
  const deadline = useListDeadline(tournament, registration);
  const askToReopen = useAskToReopen(registration);
  const hasDraft = useHasDraft(list.id);
  const over = pointsOver(list);

  const resubmit = { title: t("lists.alert.resubmit"), icon: Send, loading: sending, disabled };
  const mainActions = deadline.closed ? askToReopen : [{ ...resubmit, onPress: onResubmit }];
  const compare = { title: t("lists.alert.compare"), onPress: () => setComparing(true) };
  const restore = {
    title: t("lists.alert.restore"),
    label: t("lists.alert.restore"),
    onPress: onRestore,
    disabled: disabled || sending,
  };
  const standing = sentences(
    deadline.sentence,
    deadline.closed && t("lists.alert.stands", { when: ago(submission.submittedAt) }),
    deadline.closed && registration.reopenRequested && t("lists.alert.asked"),
    hasDraft && !disabled && t("lists.alert.unsaved"),
  );
  const closingFirst = (action: () => void) => () => {
    setComparing(false);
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
          {over > 0 && (
            <Text bold tone="attention">
              {t("lists.alert.over", { points: figure(over) })}
            </Text>
          )}
          <Text tone="attention">{standing}</Text>
        </Column>
        {/* On a narrow phone the main button takes a line, and the other two share the next. */}
        <Row wrap gap="tiny">
          {mainActions.map((action) => (
            <Button key={action.title} compact tone="attention" {...action} style={styles.grow} />
          ))}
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
        visible={comparing}
        onClose={() => setComparing(false)}
        title={t("lists.compare.title")}
        subtitle={t("lists.compare.sinceSubmitted", { event: tournament.name })}
      >
        <ListDifferences before={submission} after={list} />
        <Column gap="small">
          {mainActions.map((action) => (
            <Button key={action.title} {...action} onPress={closingFirst(action.onPress)} />
          ))}
          <Button {...restore} variant="tinted" icon={History} onPress={closingFirst(onRestore)} />
        </Column>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, flexShrink: 1 } });

import { useRef } from "react";
import { Controller } from "react-hook-form";
import { StyleSheet, type TextInput } from "react-native";
import type { Match } from "../../../core/contracts/matches";
import type { Round } from "../../../core/contracts/rounds";
import { SIDES, seatOf } from "../../../core/matches/sides";
import {
  Button,
  Column,
  Group,
  Row,
  Section,
  Text,
  TextField,
  VpField,
  typeScale,
} from "../../components";
import { t } from "../../i18n";
import { findPendingScore } from "../../models/scores";
import { useSlipForm } from "./useSlipForm";

// The web knows only the older name for keeping the focus on Enter.
const keepsFocus = { submitBehavior: "submit", blurOnSubmit: false } as const;

function warningFor(table: string, match: Match | undefined) {
  if (table !== "" && !match) return t("rounds.slip.noTable", { table });
  if (match && findPendingScore(match.id)) return t("rounds.slip.pending", { table });
  return match?.state === "confirmed" ? t("rounds.slip.confirmed", { table }) : undefined;
}

/** Table, Enter, VP, Enter, VP, Enter. Tab works as well. */
export function SlipEntry({ round, autoFocus }: { round: Round; autoFocus?: boolean }) {
  const { form, tableInput, table, setTable, match, save, lastSaved } = useSlipForm(round);
  // The form gets no refs. It would move the focus a moment after the next key has landed, and
  // after an error it would let the next slip's numbers overwrite this one's.
  const inputs = useRef<(TextInput | null)[]>([]);
  const warning = warningFor(table, match);

  return (
    <Section title={t("rounds.slip.title")}>
      <Row gap="small" align="stretch">
        <TextField
          {...keepsFocus}
          ref={tableInput}
          label={t("rounds.slip.table")}
          inputMode="numeric"
          value={table}
          onChange={setTable}
          autoFocus={autoFocus}
          enterKeyHint="next"
          onSubmitEditing={() => inputs.current[0]?.focus()}
          style={styles.table}
          inputStyle={styles.tableInput}
        />
        <Group style={styles.scores}>
          {SIDES.map((side, index) => (
            <Controller
              key={side}
              control={form.control}
              name={index ? "vpB" : "vpA"}
              render={({ field, fieldState }) => (
                <VpField
                  {...keepsFocus}
                  ref={(input) => void (inputs.current[index] = input)}
                  name={match ? seatOf(match, side).name : t(`rounds.slip.player.${side}`)}
                  faction={null}
                  value={field.value}
                  onChangeText={field.onChange}
                  error={fieldState.error?.message}
                  enterKeyHint={index ? "send" : "next"}
                  onSubmitEditing={() => (index ? save() : inputs.current[1]?.focus())}
                />
              )}
            />
          ))}
        </Group>
      </Row>
      <Row gap="small">
        <Column flex accessible role="status">
          <Text
            variant="caption"
            quiet
            tone={warning ? "attention" : lastSaved ? "good" : undefined}
          >
            {warning ?? lastSaved ?? t("rounds.slip.hint")}
          </Text>
        </Column>
        <Button compact variant="tinted" title={t("rounds.slip.save")} onPress={save} />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  table: { width: 72 },
  tableInput: { flexGrow: 1, paddingHorizontal: 0, textAlign: "center", ...typeScale.display },
  scores: { flex: 1 },
});

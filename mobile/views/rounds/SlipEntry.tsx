import Check from "lucide-react-native/icons/check";
import { Controller } from "react-hook-form";
import { StyleSheet } from "react-native";
import type { Match } from "../../../core/contracts/matches";
import { SIDES, scoreOf, seatOf } from "../../../core/matches/sides";
import { Column, IconButton, Notice, Row, Section, Text, TextField, space } from "../../components";
import { t } from "../../i18n";
import { describeScore } from "../match/wording";
import { useSlipForm } from "./useSlipForm";

interface Props {
  matches: Match[];
  autoFocus: boolean;
  onCorrect: (match: Match) => void;
}

const quickNumber = {
  inputMode: "numeric",
  maxLength: 3,
  selectTextOnFocus: true,
  submitBehavior: "submit",
  // The web knows only this older name for keeping the focus.
  blurOnSubmit: false,
} as const;

/** Table, Enter, VP, Enter, VP, Enter. Tab works as well. */
export function SlipEntry({ matches, autoFocus, onCorrect }: Props) {
  const { form, tableInput, table, setTable, match, note, save } = useSlipForm(matches);
  const { errors } = form.formState;
  const invalid = (errors.vpA ?? errors.vpB)?.message;
  const standing = match?.state === "confirmed" && scoreOf(match);

  return (
    <Section title={t("rounds.slip.title")}>
      <Row gap="small" align="flex-end">
        <TextField
          {...quickNumber}
          ref={tableInput}
          label={t("rounds.slip.table")}
          value={table}
          onChange={setTable}
          autoFocus={autoFocus}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("vpA")}
          style={styles.table}
        />
        {SIDES.map((side, index) => (
          <Controller
            key={side}
            control={form.control}
            name={index ? "vpB" : "vpA"}
            render={({ field: { ref, value, onChange } }) => (
              <TextField
                {...quickNumber}
                ref={ref}
                label={match ? seatOf(match, side).name : t(`rounds.slip.player.${side}`)}
                placeholder={t("rounds.slip.vp")}
                value={value}
                onChange={onChange}
                enterKeyHint={index ? "send" : "next"}
                onSubmitEditing={index ? () => save() : () => form.setFocus("vpB")}
                style={styles.score}
              />
            )}
          />
        ))}
        <IconButton
          tinted
          tone="accent"
          icon={Check}
          label={t("rounds.slip.save")}
          onPress={save}
          style={styles.save}
        />
      </Row>
      <Column accessible role="status">
        <Text
          variant="caption"
          quiet
          bold={!!(invalid ?? note)}
          tone={invalid ? "bad" : note?.tone}
        >
          {invalid ?? note?.text ?? t("rounds.slip.hint")}
        </Text>
      </Column>
      {standing && (
        <Notice
          tone="attention"
          message={t("rounds.slip.confirmed", {
            table: match.table,
            score: describeScore(match, standing),
          })}
          actions={[{ title: t("rounds.slip.correct"), onPress: () => onCorrect(match) }]}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  table: { width: 60 },
  score: { flex: 1 },
  save: { marginBottom: space.tiny / 2 },
});

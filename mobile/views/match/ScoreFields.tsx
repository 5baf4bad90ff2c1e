import { useRef } from "react";
import { Controller } from "react-hook-form";
import type { TextInput } from "react-native";
import type { Match } from "../../../core/contracts/matches";
import { SIDES, type Side, seatOf } from "../../../core/matches/sides";
import { Column, Group, Text, VpField } from "../../components";
import { t } from "../../i18n";
import type { ScoreForm } from "./useScoreForm";
import { describeOutcome } from "./wording";

interface Props {
  match: Match;
  form: ScoreForm;
  viewer: Side | null;
  autoFocus?: boolean;
  /** Enter moves from the first field to the second, and from there calls this. */
  onSubmit: () => void;
}

export function ScoreFields({ match, form, viewer, autoFocus, onSubmit }: Props) {
  const { control, score } = form;
  const secondField = useRef<TextInput>(null);
  return (
    <Column gap="medium">
      <Group>
        {SIDES.map((side) => {
          const { name, faction } = seatOf(match, side);
          const isFirst = side === "a";
          return (
            <Controller
              key={side}
              control={control}
              name={isFirst ? "vpA" : "vpB"}
              render={({ field: { value, onChange }, fieldState }) => (
                <VpField
                  ref={isFirst ? undefined : secondField}
                  name={name}
                  faction={faction}
                  mine={side === viewer}
                  value={value}
                  onChangeText={onChange}
                  error={fieldState.error?.message}
                  autoFocus={autoFocus && isFirst}
                  enterKeyHint={isFirst ? "next" : "send"}
                  blurOnSubmit={false}
                  onSubmitEditing={isFirst ? () => secondField.current?.focus() : onSubmit}
                />
              )}
            />
          );
        })}
      </Group>
      <Text
        role="status"
        center
        variant="heading"
        quiet={!score}
        style={!score && { fontWeight: "400" }}
      >
        {score ? describeOutcome(match, score, viewer) : t("match.outcome.unknown")}
      </Text>
    </Column>
  );
}

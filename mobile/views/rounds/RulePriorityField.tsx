import { useState } from "react";
import { View } from "react-native";
import type { PairingRules } from "../../../core/contracts/tournaments";
import { Column, Text, size } from "../../components";
import { t } from "../../i18n";
import { RuleRow } from "./RuleRow";

interface Props {
  value: PairingRules;
  onChange: (rules: PairingRules) => void;
}

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

function moved<Item>(items: Item[], from: number, to: number) {
  const rest = [...items];
  rest.splice(to, 0, ...rest.splice(from, 1));
  return rest;
}

/** The three pairing rules in order of priority, each with its switch. */
export function RulePriorityField({ value: rules, onChange }: Props) {
  const [height, setHeight] = useState(size.row * rules.length);
  const [drag, setDrag] = useState<{ from: number; distance: number } | null>(null);
  const rowHeight = height / rules.length;
  const last = rules.length - 1;

  const reach = (from: number, distance: number) =>
    clamp(distance, -from * rowHeight, (last - from) * rowHeight);
  const landing = (from: number, distance: number) =>
    from + Math.round(reach(from, distance) / rowHeight);
  const move = (from: number, to: number) => from !== to && onChange(moved(rules, from, to));
  const shown = drag ? moved(rules, drag.from, landing(drag.from, drag.distance)) : rules;

  return (
    <Column gap="tiny">
      <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}>
        {rules.map((setting, index) => {
          const { rule, enabled } = setting;
          const place = shown.indexOf(setting);
          const held = drag?.from === index;
          const shift = held ? reach(index, drag.distance) : (place - index) * rowHeight;
          return (
            <RuleRow
              key={rule}
              title={t(`rounds.rules.name.${rule}`)}
              subtitle={
                enabled ? t("rounds.rules.priority", { place: place + 1 }) : t("rounds.rules.off")
              }
              enabled={enabled}
              first={place === 0}
              last={place === last}
              selected={held}
              style={{ zIndex: held ? 1 : 0, transform: [{ translateY: shift }] }}
              onToggle={(on) =>
                onChange(rules.map((each) => (each === setting ? { rule, enabled: on } : each)))
              }
              onMove={(step) => move(index, index + step)}
              handle={{
                testID: `drag-${rule}`,
                onDrag: (distance) => setDrag({ from: index, distance }),
                onDrop(distance) {
                  setDrag(null);
                  move(index, landing(index, distance));
                },
              }}
            />
          );
        })}
      </View>
      <Text variant="caption" quiet>
        {t("rounds.rules.hint")}
      </Text>
    </Column>
  );
}

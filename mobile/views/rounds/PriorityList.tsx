import { useState } from "react";
import { View } from "react-native";
import { Column, Text, size } from "../../components";
import { RuleRow } from "./RuleRow";

interface Setting<Rule> {
  rule: Rule;
  enabled: boolean;
}

interface Props<Rule> {
  rules: Setting<Rule>[];
  onChange: (rules: Setting<Rule>[]) => void;
  /** Gets the row's place, and all the rows, as they stand during a drag. */
  describe: (
    setting: Setting<Rule>,
    place: number,
    shown: Setting<Rule>[],
  ) => { title: string; subtitle: string };
  hint: string;
}

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

function moved<Item>(items: Item[], from: number, to: number) {
  const rest = [...items];
  rest.splice(to, 0, ...rest.splice(from, 1));
  return rest;
}

/** Rows to drag into an order of priority, each with its switch. */
export function PriorityList<Rule extends string>({
  rules,
  onChange,
  describe,
  hint,
}: Props<Rule>) {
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
              {...describe(setting, place, shown)}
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
        {hint}
      </Text>
    </Column>
  );
}

import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { t } from "../i18n";
import { Group } from "./Group";
import { Icon } from "./Icon";
import { NoMatches } from "./NoMatches";
import { RowFrame } from "./RowFrame";
import { SearchField } from "./SearchField";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { Option } from "./choice";
import { space } from "./theme";

export interface OptionSearchProps {
  options: readonly (Option<string> & { keywords?: string })[];
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Offers the typed text as a choice when no option has that name. */
  allowTyped?: boolean;
}

const MOST_SHOWN = 60;

/** Drops case, accents and apostrophes, so that "tau" finds "T’au" and "cote" finds "Côte". */
const fold = (text: string) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase();

export function OptionSearch({ options, value, onChange, allowTyped }: OptionSearchProps) {
  const [query, setQuery] = useState("");
  const typed = query.trim();
  const sought = fold(typed);
  const words = sought.split(/\s+/);
  const matches = options.filter(({ label, keywords = "" }) => {
    const text = fold(`${label} ${keywords}`);
    return words.every((word) => text.includes(word));
  });
  const shown = matches.slice(0, MOST_SHOWN);
  if (allowTyped && typed && !matches.some(({ label }) => fold(label) === sought)) {
    shown.push({ value: typed, label: t("common.useTyped", { text: typed }) });
  }

  return (
    <>
      <SearchField
        value={query}
        onChange={setQuery}
        onSubmitEditing={() => typed && shown[0] && onChange(shown[0].value)}
      />
      <Group>
        {shown.map((option) => {
          const selected = option.value === value;
          return (
            <RowFrame key={option.value + option.label} selected={selected}>
              <Touchable
                selected={selected}
                onPress={() => onChange(option.value)}
                style={styles.option}
              >
                <Text bold={selected}>{option.label}</Text>
                {selected && <Icon icon={Check} tone="accent" />}
              </Touchable>
            </RowFrame>
          );
        })}
      </Group>
      {shown.length === 0 && <NoMatches />}
      {matches.length > MOST_SHOWN && (
        <Text quiet center>
          {t("common.moreMatches", { count: matches.length - MOST_SHOWN })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: space.medium,
  },
});

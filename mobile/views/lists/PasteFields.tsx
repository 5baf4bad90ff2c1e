import { getStringAsync } from "expo-clipboard";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { useState } from "react";
import { StyleSheet } from "react-native";
import type { ListWarning } from "../../../core/lists";
import {
  Button,
  Chip,
  ChipBar,
  Column,
  FactRow,
  Group,
  Notice,
  Row,
  Section,
  Text,
  TextField,
  space,
} from "../../components";
import { t } from "../../i18n";
import { ListFacts } from "../armies/ListFacts";
import { figure } from "../armies/wording";
import type { PastedList } from "./usePastedList";

const MOST_QUOTED = 5;

const quote = (lines: string[]) =>
  [
    ...lines.slice(0, MOST_QUOTED).map((line) => `“${line}”`),
    ...(lines[MOST_QUOTED] ? ["…"] : []),
  ].join(", ");

function wordsFor(warning: ListWarning) {
  switch (warning.code) {
    case "tooLarge":
    case "chooseDisposition":
      return [];
    case "totalMismatch":
      return t("lists.paste.warning.totalMismatch", {
        stated: figure(warning.stated),
        counted: figure(warning.counted),
      });
    case "uncountedPrices":
      return t("lists.paste.warning.uncountedPrices", { lines: quote(warning.lines) });
    case "unsureModels":
      return t("lists.paste.warning.unsureModels", { units: quote(warning.units) });
    default:
      return t(`lists.paste.warning.${warning.code}`, warning);
  }
}

/** What the player should check in the text, or still has to choose. */
function Doubts({ pasted: { list, read, setDisposition } }: { pasted: PastedList }) {
  if (!list || !read) return null;
  const doubts = read.warnings.flatMap(wordsFor);
  const choice = read.warnings.find((warning) => warning.code === "chooseDisposition");
  return (
    <>
      {doubts.length > 0 && (
        <Notice tone="attention" title={t("lists.paste.check")} message={doubts.join("\n")} />
      )}
      {choice && (
        <Section title={t("lists.paste.chooseDisposition")}>
          <ChipBar wrap>
            {choice.options.map((option) => (
              <Chip
                key={option}
                title={option}
                selected={option === list.disposition}
                onPress={() => setDisposition(option)}
              />
            ))}
          </ChipBar>
        </Section>
      )}
    </>
  );
}

export function Understood({ pasted: { list, read } }: { pasted: PastedList }) {
  if (!list || !read) return null;
  return (
    <>
      <Section title={t("lists.paste.understood")}>
        <ListFacts list={list} withoutLimit={read.pointsLimit === null}>
          <FactRow label={t("lists.field.name")} value={list.name} />
        </ListFacts>
      </Section>
      {list.units.length > 0 && (
        <Section title={t("lists.field.units")} trailing={<Text quiet>{list.units.length}</Text>}>
          <Group padded>
            {list.units.map(({ name, count, points }, index) => (
              <Row key={index} gap="small" align="flex-start">
                <Text quiet tabular style={styles.count}>
                  {count}×
                </Text>
                <Text style={styles.unit}>{name}</Text>
                <Text bold tabular>
                  {figure(points)}
                </Text>
              </Row>
            ))}
          </Group>
          <Text variant="caption" quiet>
            {t("lists.paste.skipped")}
          </Text>
        </Section>
      )}
    </>
  );
}

export function PasteFields({ pasted }: { pasted: PastedList }) {
  const [unreadable, setUnreadable] = useState(false);

  async function readClipboard() {
    // A browser refuses on plain http, and a person may refuse anywhere.
    const text = await getStringAsync().catch(() => "");
    setUnreadable(text === "");
    if (text !== "") pasted.setText(text);
  }

  return (
    <>
      <Column gap="small">
        <TextField
          multiline
          autoCorrect={false}
          label={t("lists.paste.text")}
          placeholder={t("lists.paste.placeholder")}
          hint={unreadable && pasted.text === "" ? t("lists.paste.noClipboard") : undefined}
          value={pasted.text}
          error={pasted.error}
          onChange={pasted.setText}
          inputStyle={styles.text}
        />
        {pasted.text === "" ? (
          <Button
            variant="tinted"
            icon={ClipboardPaste}
            title={t("lists.paste.fromClipboard")}
            onPress={readClipboard}
          />
        ) : (
          <Button
            compact
            variant="plain"
            title={t("common.clear")}
            onPress={() => pasted.setText("")}
            style={styles.clear}
          />
        )}
      </Column>
      <Doubts pasted={pasted} />
    </>
  );
}

const styles = StyleSheet.create({
  text: { height: 160 },
  clear: { alignSelf: "flex-end", marginVertical: -space.small },
  count: { minWidth: space.huge, textAlign: "right" },
  unit: { flex: 1 },
});

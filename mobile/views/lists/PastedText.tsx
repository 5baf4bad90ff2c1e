import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { useDeferredValue, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { type ListContent, asStored, listAsText } from "../../../core/lists";
import { Button, Group, Notice, Section, Text } from "../../components";
import { t } from "../../i18n";
import { listPaths } from "../armies/listPaths";
import { useListFields } from "./useListForm";

/** The original of a pasted list. It can be edited once the list is saved, and has a `listId`. */
export function PastedText({ listId }: { listId: string | undefined }) {
  const { control } = useListFields();
  // Comparing reads the whole text again, which must not hold up typing.
  const values = useDeferredValue(useWatch({ control }) as ListContent);
  const [shown, setShown] = useState(false);
  const outdated = useMemo(
    () => !!values.rawText && listAsText(asStored(values)).originalOutdated,
    [values],
  );
  if (!values.rawText) return null;
  return (
    <Section
      title={t("lists.builder.pastedText")}
      trailing={
        <Button
          compact
          variant="plain"
          title={t(shown ? "lists.builder.hideText" : "lists.builder.showText")}
          onPress={() => setShown(!shown)}
        />
      }
    >
      {outdated && <Notice tone="neutral" message={t("lists.builder.textOutdated")} />}
      <Group padded>
        <Text quiet selectable numberOfLines={shown ? undefined : 4}>
          {values.rawText.trim()}
        </Text>
      </Group>
      {listId && (
        <Button
          variant="tinted"
          tone="neutral"
          icon={Pencil}
          title={t("lists.builder.editText")}
          onPress={() => router.push(listPaths.paste({ list: listId, edit: "1" }))}
        />
      )}
    </Section>
  );
}

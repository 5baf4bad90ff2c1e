import { t } from "../i18n";
import { Text } from "./Text";

/** Stands in for a list that a search or a filter has emptied. */
export function NoMatches({ message = t("common.noMatches") }: { message?: string }) {
  return (
    <Text quiet center>
      {message}
    </Text>
  );
}

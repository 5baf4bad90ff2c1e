import { router } from "expo-router";
import TicketX from "lucide-react-native/icons/ticket-x";
import type { ReactNode } from "react";
import { EmptyState } from "../../components";
import { t } from "../../i18n";
import { isTemporary } from "../../utils/api";
import { type Loadable, Loaded } from "../shared/Loaded";

/** What a code leads to, or why it leads nowhere. */
export function CodePreview<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}) {
  const { error } = query;
  if (!error || isTemporary(error)) return <Loaded query={query}>{children}</Loaded>;
  return (
    <EmptyState
      icon={TicketX}
      tone="attention"
      title={t("door.ended")}
      message={error.message}
      action={{ title: t("match.gone.toEvents"), onPress: () => router.dismissTo("/") }}
    />
  );
}

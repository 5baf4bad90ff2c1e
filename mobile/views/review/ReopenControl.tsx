import LockOpen from "lucide-react-native/icons/lock-open";
import { api } from "../../../core/contracts/api";
import type { ReviewItem } from "../../../core/contracts/review";
import { Button, Notice } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ActionError } from "../shared/ActionError";

/** Lets one player in after the deadline, or takes that back. */
export function ReopenControl({ item, closed }: { item: ReviewItem; closed: boolean }) {
  const { displayName: name, registration } = item;
  const reopen = useAction(api.reopenList);
  const close = useAction(api.closeList);
  const request = { params: { id: registration.id } };
  if (registration.listReopened) {
    const takeBack = {
      title: t("review.closeAgain"),
      loading: close.isPending,
      onPress: () => close.mutate(request),
    };
    return (
      <>
        <Notice
          icon={LockOpen}
          message={t("review.reopenedMessage", { name })}
          actions={[takeBack]}
        />
        <ActionError error={close.error} />
      </>
    );
  }
  if (!closed) return null;
  return (
    <>
      <Button
        compact
        variant="tinted"
        tone="neutral"
        title={t("review.reopen")}
        icon={LockOpen}
        loading={reopen.isPending}
        onPress={() => reopen.mutate(request)}
      />
      <ActionError error={reopen.error} />
    </>
  );
}

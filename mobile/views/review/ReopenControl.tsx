import LockOpen from "lucide-react-native/icons/lock-open";
import { api } from "../../../core/contracts/api";
import type { ReviewItem } from "../../../core/contracts/review";
import { Button, Notice } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ActionError } from "../shared/ActionError";

/** Lets one player in after the deadline. */
export function ReopenControl({ item, closed }: { item: ReviewItem; closed: boolean }) {
  const { displayName: name, registration } = item;
  const reopen = useAction(api.reopenList);
  if (registration.listReopened) {
    return <Notice icon={LockOpen} message={t("review.reopenedMessage", { name })} />;
  }
  if (!closed) return null;

  const action = {
    title: t("review.reopen"),
    icon: LockOpen,
    loading: reopen.isPending,
    onPress: () => reopen.mutate({ params: { id: registration.id } }),
  };
  return (
    <>
      {registration.reopenRequested ? (
        <Notice tone="attention" message={t("review.askedMessage", { name })} actions={[action]} />
      ) : (
        <Button compact variant="tinted" tone="neutral" {...action} />
      )}
      <ActionError error={reopen.error} />
    </>
  );
}

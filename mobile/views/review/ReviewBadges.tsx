import type { Registration } from "../../../core/contracts/registrations";
import { Badge } from "../../components";
import { t } from "../../i18n";
import { ListStatusBadge } from "../armies/ListStatusBadge";

export function ReviewBadges({ registration }: { registration: Registration }) {
  return (
    <>
      <ListStatusBadge status={registration.listStatus} />
      {registration.listLate && <Badge title={t("review.badge.late")} />}
      {registration.listChanged && <Badge tone="attention" title={t("review.badge.changed")} />}
      {registration.reopenRequested && <Badge tone="attention" title={t("review.badge.asked")} />}
      {registration.listReopened && <Badge tone="accent" title={t("review.badge.reopened")} />}
    </>
  );
}

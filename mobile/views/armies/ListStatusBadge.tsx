import type { Registration } from "../../../core/contracts/registrations";
import { Badge, type Tone } from "../../components";
import { t } from "../../i18n";

type Status = Registration["listStatus"];

export const listStatusTones: Record<Status, Tone> = {
  none: "neutral",
  submitted: "accent",
  approved: "good",
  rejected: "bad",
};

export function ListStatusBadge({ status }: { status: Status }) {
  return <Badge tone={listStatusTones[status]} title={t(`lists.status.${status}`)} />;
}

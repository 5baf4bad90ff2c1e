import Pin from "lucide-react-native/icons/pin";
import type { RosterPlayer } from "../../core/contracts/roster";
import { countryName } from "../../core/countries";
import { t } from "../i18n";
import { Badge } from "./Badge";
import { ListRow } from "./ListRow";
import type { RowFrameProps } from "./RowFrame";
import { dotted } from "./dotted";

export const describeEntrant = ({
  faction,
  nationality,
}: Pick<RosterPlayer, "faction" | "nationality">) =>
  dotted(faction, nationality && countryName(nationality));

interface Props extends RowFrameProps {
  player: RosterPlayer;
  onPress: () => void;
}

export function RosterRow({ player, ...row }: Props) {
  const { displayName, dropped, walkIn, fixedTable: table } = player;
  return (
    <ListRow
      {...row}
      chevron
      title={displayName}
      tone={dropped ? "neutral" : undefined}
      subtitle={describeEntrant(player)}
      badges={
        <>
          {walkIn && <Badge title={t("roster.walkIn.badge")} />}
          {table !== null && (
            <Badge tone="accent" icon={Pin} title={t("rounds.table", { table })} />
          )}
        </>
      }
    />
  );
}

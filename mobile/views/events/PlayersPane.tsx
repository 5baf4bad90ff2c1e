import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import type { Player } from "../../../core/contracts/registrations";
import type { Tournament } from "../../../core/contracts/tournaments";
import { countryName } from "../../../core/countries";
import { isUnstarted } from "../../../core/events/entry";
import { may } from "../../../core/rights";
import { searchFor } from "../../../core/search";
import { listRights } from "../../../core/submissions/secrecy";
import { hasSeat } from "../../../core/tickets/price";
import {
  Badge,
  EmptyState,
  GroupedList,
  ListRow,
  NoMatches,
  PillBar,
  SearchField,
  Text,
  dotted,
} from "../../components";
import { t } from "../../i18n";
import { hasList } from "../../models/matches";
import { refresh } from "../../models/refresh";
import { usePlayers } from "../../models/tournaments";
import { useSession } from "../../utils/session";
import { DownloadLists } from "../armies/DownloadLists";
import { SubmittedListSheet } from "../armies/SubmittedListSheet";
import { Pending, usableData } from "../shared/Loaded";

const SEARCHABLE_FROM = 12;

export function PlayersPane({ tournament, header }: { tournament: Tournament; header: ReactNode }) {
  const { user } = useSession();
  const query = usePlayers(tournament.id);
  const players = usableData(query)?.items;
  const [search, setSearch] = useState("");
  const [reading, setReading] = useState<string | null>(null);

  const matches = searchFor(search);
  const own = tournament.myRegistration;
  const { readsLists } = listRights(tournament, !isUnstarted(tournament), {
    reviewsLists: may(tournament, "listReview"),
    plays: !!own && hasSeat(own),
  });
  const hasReadableList = (player: Player) =>
    hasList(player) && (readsLists || player.playerId === user?.id);

  const renderEmpty = () => {
    if (!players) return <Pending query={query} />;
    if (players.length > 0) return <NoMatches />;
    return (
      <EmptyState
        icon={Users}
        title={t("events.detail.noPlayers")}
        message={t("events.detail.noPlayersOpen")}
      />
    );
  };

  return (
    <>
      <SubmittedListSheet registrationId={reading} onClose={() => setReading(null)} />
      <GroupedList
        items={players?.filter(({ displayName, faction }) => matches(displayName, faction)) ?? []}
        keyOf={({ playerId }) => playerId}
        header={
          <>
            {header}
            {readsLists && players?.some(hasReadableList) && (
              <PillBar>
                <DownloadLists tournamentId={tournament.id} />
              </PillBar>
            )}
            {((players?.length ?? 0) >= SEARCHABLE_FROM || search !== "") && (
              <SearchField
                label={t("events.detail.findPlayer")}
                value={search}
                onChange={setSearch}
              />
            )}
          </>
        }
        empty={renderEmpty()}
        onRefresh={() => refresh({ tournamentId: tournament.id })}
        renderItem={(player, position) => (
          <ListRow
            {...position}
            title={player.displayName}
            chevron={hasReadableList(player)}
            onPress={hasReadableList(player) ? () => setReading(player.registrationId) : undefined}
            mine={player.playerId === user?.id}
            subtitle={
              dotted(player.faction, player.detachments.join(", ")) || t("events.detail.noList")
            }
            badges={
              <>
                {player.dropped && <Badge title={t("events.status.dropped")} />}
                {player.walkIn && <Badge title={t("events.detail.walkIn")} />}
              </>
            }
            trailing={
              player.nationality && (
                <Text variant="caption" bold quiet aria-label={countryName(player.nationality)}>
                  {player.nationality}
                </Text>
              )
            }
          />
        )}
      />
    </>
  );
}

import { useLocalSearchParams } from "expo-router";
import Search from "lucide-react-native/icons/search";
import Trophy from "lucide-react-native/icons/trophy";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { screenPaths } from "../../../core/screenPaths";
import { IconButton, Screen, SearchField } from "../../components";
import { t } from "../../i18n";
import { useTournament } from "../../models/tournaments";
import { ConnectionBadge } from "../shared/ConnectionBadge";
import { Loaded, usableData } from "../shared/Loaded";
import { useDataAge } from "../shared/useDataAge";
import { MatchGroup } from "./MatchGroup";
import { openStandings } from "./openStandings";
import { useShownRound } from "./useShownRound";

/** Narrower phones, and those with large text, find the standings under the tables. */
const ROOM_FOR_STANDINGS = 360;

export function LiveScreen() {
  const { width, fontScale } = useWindowDimensions();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTournament(id);
  const tournament = usableData(query);
  const shown = useShownRound(id);
  const age = useDataAge(shown.query);
  const [search, setSearch] = useState<string | null>(null);
  const searching = search !== null;

  const number = shown.rounds?.find((round) => round.id === shown.shownId)?.number;
  const title =
    tournament && number
      ? t("live.roundOf", { number, total: tournament.roundCount })
      : t("live.title");

  return (
    <Screen
      title={title}
      subtitle={age ?? tournament?.name}
      parent={screenPaths.event(id)}
      actions={
        <>
          <ConnectionBadge tournament={tournament} />
          {width / fontScale >= ROOM_FOR_STANDINGS && (
            <IconButton
              icon={Trophy}
              label={t("live.links.standings")}
              onPress={() => openStandings(id)}
            />
          )}
          <IconButton
            icon={searching ? X : Search}
            label={t(searching ? "live.search.close" : "live.search.open")}
            disabled={!shown.round && !searching}
            onPress={() => setSearch(searching ? null : "")}
          />
        </>
      }
      pinned={
        searching && (
          <SearchField
            autoFocus
            label={t("live.search.label")}
            value={search}
            onChange={setSearch}
          />
        )
      }
    >
      <Loaded query={query}>
        {(loaded) => (
          <MatchGroup
            tournament={loaded}
            shown={shown}
            search={search}
            onEndSearch={() => setSearch(null)}
          />
        )}
      </Loaded>
    </Screen>
  );
}

import { useLocalSearchParams } from "expo-router";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { screenPaths } from "../../../core/screenPaths";
import { IconButton, Screen, SearchField } from "../../components";
import { t } from "../../i18n";
import { useTournament } from "../../models/tournaments";
import { Loaded, usableData } from "../shared/Loaded";
import { ConnectionBadge } from "./ConnectionBadge";
import { MatchGroup } from "./MatchGroup";
import { useDataAge } from "./useDataAge";
import { useShownRound } from "./useShownRound";

export function LiveScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTournament(id);
  const tournament = usableData(query);
  const shown = useShownRound(id);
  const age = useDataAge(shown.query);
  const [search, setSearch] = useState<string | null>(null);
  const searching = search !== null;

  const title =
    tournament && shown.round
      ? t("live.roundOf", { number: shown.round.number, total: tournament.roundCount })
      : t("live.title");

  return (
    <Screen
      title={title}
      subtitle={age ?? tournament?.name}
      parent={screenPaths.event(id)}
      actions={
        <>
          <ConnectionBadge />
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

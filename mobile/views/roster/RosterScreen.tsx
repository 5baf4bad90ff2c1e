import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isOver } from "../../../core/events/entry";
import { searchFor } from "../../../core/search";
import {
  EmptyState,
  GroupedList,
  NoMatches,
  PillBar,
  PillButton,
  Screen,
  SearchField,
} from "../../components";
import { t } from "../../i18n";
import { useRoster } from "../../models/tournaments";
import { useSession } from "../../utils/session";
import { EventFrame, pageHeader } from "../shared/EventFrame";
import { Loaded } from "../shared/Loaded";
import { AddWalkInSheet } from "./AddWalkInSheet";
import { Applicants } from "./Applicants";
import { PasteSheet } from "./PasteSheet";
import { PlayerSheet } from "./PlayerSheet";
import { RosterRow } from "./RosterRow";

function Roster({ tournament }: { tournament: Tournament }) {
  const { user } = useSession();
  const query = useRoster(tournament.id);
  const [search, setSearch] = useState("");
  const [adding, setAdding] = useState<"one" | "many">();
  const [openId, setOpenId] = useState<string>();
  const players = query.data?.players ?? [];
  const matches = searchFor(search);
  const found = players.filter(({ displayName, faction }) => matches(displayName, faction));
  const active = players.filter(({ dropped }) => !dropped).length;

  const tools = (
    <PillBar wrap>
      <PillButton
        icon={UserPlus}
        title={t("roster.walkIn.open")}
        onPress={() => setAdding("one")}
      />
      <PillButton
        icon={ClipboardPaste}
        title={t("roster.paste.open")}
        onPress={() => setAdding("many")}
      />
    </PillBar>
  );
  const empty =
    players.length > 0 ? (
      <NoMatches />
    ) : (
      <EmptyState icon={Users} title={t("roster.emptyTitle")} message={t("roster.empty")} />
    );

  return (
    <Screen
      {...pageHeader(tournament, t("roster.title"))}
      pinned={
        players.length > 0 && (
          <SearchField label={t("roster.search")} value={search} onChange={setSearch} />
        )
      }
    >
      <Loaded query={query}>
        {({ applicants }) => (
          <GroupedList
            items={[...found.filter((p) => !p.dropped), ...found.filter((p) => p.dropped)]}
            keyOf={({ playerId }) => playerId}
            sectionOf={({ dropped }) =>
              dropped
                ? t("roster.dropped")
                : t("roster.active", { count: active, limit: tournament.playerLimit })
            }
            onRefresh={query.refetch}
            header={
              !isOver(tournament) && (
                <>
                  {tools}
                  <Applicants applicants={applicants} />
                </>
              )
            }
            empty={empty}
            renderItem={(player, position) => (
              <RosterRow
                {...position}
                player={player}
                mine={player.playerId === user?.id}
                onPress={() => setOpenId(player.playerId)}
              />
            )}
          />
        )}
      </Loaded>
      <AddWalkInSheet
        tournamentId={tournament.id}
        visible={adding === "one"}
        onClose={() => setAdding(undefined)}
      />
      <PasteSheet
        tournamentId={tournament.id}
        takenNames={players.map(({ displayName }) => displayName)}
        visible={adding === "many"}
        onClose={() => setAdding(undefined)}
      />
      <PlayerSheet
        player={players.find(({ playerId }) => playerId === openId)}
        tournament={tournament}
        onClose={() => setOpenId(undefined)}
      />
    </Screen>
  );
}

export function RosterScreen() {
  return (
    <EventFrame audience="roster" title={t("roster.title")}>
      {(tournament) => <Roster tournament={tournament} />}
    </EventFrame>
  );
}

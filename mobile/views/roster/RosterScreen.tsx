import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import DoorOpen from "lucide-react-native/icons/door-open";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useMemo, useState } from "react";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isOver } from "../../../core/events/entry";
import { findNamesakes } from "../../../core/roster/namesakes";
import { searchFor } from "../../../core/search";
import {
  Button,
  EmptyState,
  GroupedList,
  NoMatches,
  PillBar,
  PillButton,
  Screen,
  SearchField,
} from "../../components";
import { t } from "../../i18n";
import { useDoor } from "../../models/door";
import { useRoster } from "../../models/tournaments";
import { useSession } from "../../utils/session";
import { EventFrame, pageHeader } from "../shared/EventFrame";
import { Loaded } from "../shared/Loaded";
import { HeldSeats } from "../tickets/HeldSeats";
import { AddWalkInSheet } from "./AddWalkInSheet";
import { Applicants } from "./Applicants";
import { DoorSheet } from "./DoorSheet";
import { PassSheet } from "./PassSheet";
import { PasteSheet } from "./PasteSheet";
import { PlayerSheet } from "./PlayerSheet";
import { type RosterFilter, RosterFilters, sortIntoFilters } from "./RosterFilters";
import { RosterRow } from "./RosterRow";

function Roster({ tournament }: { tournament: Tournament }) {
  const { user } = useSession();
  const query = useRoster(tournament.id);
  const [search, setSearch] = useState("");
  const [adding, setAdding] = useState<"one" | "many" | "door">();
  const [filter, setFilter] = useState<RosterFilter>();
  const [passId, setPassId] = useState<string>();
  const isDoorOpen = !!useDoor(tournament.id).data?.link;
  const [openId, setOpenId] = useState<string>();
  const players = query.data?.players ?? [];
  const namesakes = useMemo(
    () => findNamesakes(query.data ? [...query.data.players, ...query.data.applicants] : []),
    [query.data],
  );
  const groups = sortIntoFilters(players, ({ registrationId }) => namesakes.has(registrationId));
  const opened = players.find(({ playerId }) => playerId === openId);
  const matches = searchFor(search);
  // A search looks through everybody, or a filter would hide the player at the desk.
  const shown = filter && !search ? groups[filter] : players;
  const found = shown.filter(({ displayName, faction }) => matches(displayName, faction));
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
      actions={
        !isOver(tournament) && (
          <Button
            compact
            variant="plain"
            tone={isDoorOpen ? "good" : "accent"}
            icon={DoorOpen}
            title={t(isDoorOpen ? "door.staff.isOpen" : "door.title")}
            onPress={() => setAdding("door")}
          />
        )
      }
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
                  {players.length > 0 && (
                    <RosterFilters
                      groups={groups}
                      value={search ? undefined : filter}
                      onChange={(chosen) => {
                        setSearch("");
                        setFilter(chosen);
                      }}
                    />
                  )}
                </>
              )
            }
            empty={empty}
            footer={<HeldSeats tournament={tournament} />}
            renderItem={(player, position) => (
              <RosterRow
                {...position}
                player={player}
                mine={player.playerId === user?.id}
                hasNamesake={namesakes.has(player.registrationId)}
                takesCheckIn={!isOver(tournament)}
                onOpen={setOpenId}
                onShowPass={setPassId}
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
      <DoorSheet
        tournament={tournament}
        players={players}
        visible={adding === "door"}
        onClose={() => setAdding(undefined)}
      />
      <PassSheet
        player={players.find(({ playerId }) => playerId === passId)}
        onClose={() => setPassId(undefined)}
      />
      <PlayerSheet
        player={opened}
        hasNamesake={!!opened && namesakes.has(opened.registrationId)}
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

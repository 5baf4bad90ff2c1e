import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import Trophy from "lucide-react-native/icons/trophy";
import { useState } from "react";
import type { ListingQuery } from "../../../core/contracts/tournaments";
import { CreateButton, EmptyState, GroupedList, Loading, Screen, Segments } from "../../components";
import { t } from "../../i18n";
import { useListAlerts } from "../../models/submissions";
import { useTournaments } from "../../models/tournaments";
import { WhatToTry } from "../demo/WhatToTry";
import { RunningEvents } from "../live/RunningEvents";
import { Pending, usableData } from "../shared/Loaded";
import { SignInPrompt } from "../shared/SignInPrompt";
import { SignInTrouble } from "../shared/SignInTrouble";
import { useNow } from "../shared/useNow";
import { useRefreshWhileShown } from "../shared/useRefreshWhileShown";
import { useSignInGate } from "../shared/useSignInGate";
import { ChangedListAlerts } from "../submissions/ChangedListAlerts";
import { DiscoverFilters, isFiltered, noFilters, toListingFilters } from "./DiscoverFilters";
import { EventRow } from "./EventRow";
import { useDebounced } from "./useDebounced";

const scopes = ["discover", "mine", "organizing"] as const;

export function EventsScreen() {
  const { signedIn } = useSignInGate();
  const now = useNow();
  const alerts = useListAlerts();
  const [scope, setScope] = useState<ListingQuery["scope"]>("discover");
  const [filters, setFilters] = useState(noFilters);
  const search = useDebounced(filters.search);

  const discovering = scope === "discover";
  const allowed = discovering || signedIn;
  const listing = useTournaments(
    { scope, order: "soonest", ...(discovering && toListingFilters({ ...filters, search }, now)) },
    { enabled: allowed },
  );
  const tournaments = allowed ? usableData(listing) : [];
  useRefreshWhileShown();

  const create = () => router.navigate("/events/new");
  const renderEmpty = () => {
    if (!allowed) return <SignInPrompt message={t(`events.empty.${scope}`)} />;
    if (!tournaments) return <Pending query={listing} />;
    return discovering && isFiltered(filters) ? (
      <EmptyState
        icon={SearchX}
        title={t("events.empty.filteredTitle")}
        message={t("events.empty.filtered")}
        action={{ title: t("events.empty.clear"), onPress: () => setFilters(noFilters) }}
      />
    ) : (
      <EmptyState
        icon={Trophy}
        title={t("events.empty.title")}
        message={t(`events.empty.${scope}`)}
        action={{ title: t("common.create"), onPress: create }}
      />
    );
  };
  const offersCreate =
    allowed && tournaments?.length === 0 && !(discovering && isFiltered(filters));

  return (
    <Screen
      tab
      title={t("common.tabs.events")}
      floating={!offersCreate && <CreateButton label={t("common.create")} onPress={create} />}
    >
      <GroupedList
        items={tournaments ?? []}
        keyOf={({ id }) => id}
        sectionOf={({ group }) => t(`events.group.${group}`)}
        renderItem={(tournament, position) => (
          <EventRow
            {...position}
            tournament={tournament}
            now={now}
            listChanged={alerts.some(({ tournamentId }) => tournamentId === tournament.id)}
          />
        )}
        header={
          <>
            <SignInTrouble />
            <WhatToTry />
            <RunningEvents />
            <ChangedListAlerts />
            <Segments
              options={scopes.map((value) => ({ value, label: t(`events.scope.${value}`) }))}
              value={scope}
              onChange={setScope}
            />
            {discovering && <DiscoverFilters value={filters} onChange={setFilters} />}
          </>
        }
        empty={renderEmpty()}
        footer={allowed && listing.isLoadingMore && <Loading />}
        onRefresh={allowed ? listing.refetch : undefined}
        onEndReached={listing.loadMore}
      />
    </Screen>
  );
}

import ScrollText from "lucide-react-native/icons/scroll-text";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState } from "react";
import { CreateButton, EmptyState, GroupedList, Notice, Screen, Sheet } from "../../components";
import { t } from "../../i18n";
import { listOutbox } from "../../models/listOutbox";
import { useEventEntries } from "../../models/listQueries";
import { type DeviceList, useLists } from "../../models/lists";
import { useConnection } from "../../models/live";
import { refresh } from "../../models/refresh";
import { useListAlerts } from "../../models/submissions";
import { pastedText } from "../../models/typed";
import { useUnsavedLists } from "../../models/unsavedLists";
import { useSession } from "../../utils/session";
import { WaysToCreate } from "../armies/WaysToCreate";
import { Pending } from "../shared/Loaded";
import { SignInPrompt } from "../shared/SignInPrompt";
import { SignInTrouble } from "../shared/SignInTrouble";
import { ChangedListAlerts } from "../submissions/ChangedListAlerts";
import { type Army, ArmyRow } from "./ArmyRow";
import { SyncNotices, originalOf } from "./SyncNotices";

/** Lists that were never saved come first, the latest on top, then the saved ones. */
function useArmies(lists: DeviceList[]): Army[] {
  const unsaved = useUnsavedLists();
  const pastedPlaces = pastedText.usePlaces();
  const alerts = useListAlerts();
  const { data: entries = [] } = useEventEntries();
  const neverSaved = unsaved
    .filter(({ listId }) => !lists.some(({ id }) => id === listId))
    .map(({ listId, values }) => ({
      id: listId,
      list: values,
      marks: { neverSaved: true },
      entries: [],
    }))
    .reverse();
  const saved = lists.map((list) => {
    const own = alerts.filter((alert) => alert.list.id === list.id);
    const waiting = own.filter(({ attempt }) => attempt && !attempt.refusal);
    return {
      id: list.id,
      list,
      entries: entries.filter(({ registration }) => registration.listId === list.id),
      marks: {
        changed: own.length > waiting.length,
        pending: waiting.length > 0,
        unsaved: unsaved.some(({ listId }) => listId === list.id) || pastedPlaces.includes(list.id),
        unsynced: list.unsent !== undefined && waiting.length === 0,
        copy: originalOf(list, lists) !== undefined,
      },
    };
  });
  return [...neverSaved, ...saved];
}

function Armies() {
  const query = useLists();
  const lists = query.data ?? [];
  const armies = useArmies(lists);
  const offline = useConnection() === "offline";
  return (
    <GroupedList
      items={armies}
      keyOf={({ id }) => id}
      renderItem={(army, position) => <ArmyRow {...position} army={army} />}
      onRefresh={() => listOutbox.flush().then(() => refresh())}
      header={
        <>
          <SignInTrouble />
          <ChangedListAlerts />
          {/* It comes and goes with the Wi-Fi, and must not move Resubmit under a thumb. */}
          {offline && <Notice tone="neutral" icon={WifiOff} message={t("lists.offline")} />}
          <SyncNotices lists={lists} />
        </>
      }
      empty={
        query.data ? (
          <>
            <EmptyState
              icon={ScrollText}
              title={t("lists.emptyTitle")}
              message={t("lists.emptyMessage")}
            />
            <WaysToCreate />
          </>
        ) : (
          <Pending query={query} />
        )
      }
    />
  );
}

export function ListsScreen() {
  const { user } = useSession();
  const [creating, setCreating] = useState(false);
  const close = () => setCreating(false);
  return (
    <Screen
      tab
      title={t("common.tabs.lists")}
      floating={
        user && <CreateButton label={t("lists.create")} onPress={() => setCreating(true)} />
      }
    >
      {user ? <Armies /> : <SignInPrompt message={t("lists.signIn")} />}
      <Sheet visible={creating} onClose={close} title={t("lists.create")}>
        <WaysToCreate onLeave={close} />
      </Sheet>
    </Screen>
  );
}

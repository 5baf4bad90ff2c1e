import dayjs from "dayjs";
import Logs from "lucide-react-native/icons/logs";
import { useState } from "react";
import type { LogAction, LogEntry } from "../../../core/contracts/log";
import type { Tournament } from "../../../core/contracts/tournaments";
import {
  EmptyState,
  GroupedList,
  ListRow,
  Loading,
  Screen,
  Text,
  type Tone,
} from "../../components";
import { t } from "../../i18n";
import { useLog } from "../../models/tournaments";
import { EventFrame, pageHeader } from "../shared/EventFrame";
import { Loaded } from "../shared/Loaded";
import { EntrySheet } from "./EntrySheet";
import { summaryOf, titleOf } from "./describeEntry";

/** The entries that somebody comes looking for stand out from the routine. */
const tones: Partial<Record<LogAction, Tone>> = {
  roundPublished: "accent",
  roundClosed: "good",
  playersSwapped: "attention",
  resultCorrected: "attention",
  ownResultOverridden: "attention",
  forfeitEntered: "attention",
  roundTakenBack: "bad",
  endedEarly: "bad",
  tournamentCancelled: "bad",
};

function Summary({ entry }: { entry: LogEntry }) {
  const {
    after: { reason },
    names,
    actorId,
  } = entry;
  const summary = summaryOf(entry);
  return (
    <>
      {summary !== "" && <Text quiet>{summary}</Text>}
      {!!reason && <Text>{t("log.quoted", { reason })}</Text>}
      <Text variant="caption" bold quiet>
        {t("log.by", { name: names[actorId] ?? "" })}
      </Text>
    </>
  );
}

function Log({ tournament }: { tournament: Tournament }) {
  const query = useLog(tournament.id);
  const [open, setOpen] = useState<LogEntry>();
  return (
    <Screen {...pageHeader(tournament, t("log.title"))}>
      <Loaded query={query}>
        {(entries) => (
          <GroupedList
            items={entries}
            keyOf={({ id }) => id}
            sectionOf={({ createdAt }) => dayjs(createdAt).format("dddd D MMMM")}
            onRefresh={query.refetch}
            onEndReached={query.loadMore}
            footer={query.isLoadingMore && <Loading />}
            empty={<EmptyState icon={Logs} title={t("log.emptyTitle")} message={t("log.empty")} />}
            renderItem={(entry, position) => (
              <ListRow
                {...position}
                chevron
                title={titleOf(entry)}
                tone={tones[entry.action]}
                subtitle={<Summary entry={entry} />}
                trailing={
                  <Text quiet tabular>
                    {dayjs(entry.createdAt).format("HH:mm")}
                  </Text>
                }
                onPress={() => setOpen(entry)}
              />
            )}
          />
        )}
      </Loaded>
      <EntrySheet entry={open} onClose={() => setOpen(undefined)} />
    </Screen>
  );
}

export function LogScreen() {
  return (
    <EventFrame audience="log" title={t("log.title")}>
      {(tournament) => <Log tournament={tournament} />}
    </EventFrame>
  );
}

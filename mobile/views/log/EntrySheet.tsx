import dayjs from "dayjs";
import type { LogEntry } from "../../../core/contracts/log";
import { Group, Section, Sheet, Text } from "../../components";
import { t } from "../../i18n";
import { describeSide, titleOf } from "./describeEntry";

function Side({ title, lines }: { title: string; lines: string[] }) {
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      <Group padded>
        {lines.map((line, index) => (
          <Text key={index} selectable>
            {line}
          </Text>
        ))}
      </Group>
    </Section>
  );
}

const byline = ({ names, actorId, createdAt }: LogEntry) =>
  t("log.byline", {
    name: names[actorId] ?? "",
    time: dayjs(createdAt).format("D MMM YYYY, HH:mm:ss"),
  });

/** Closed while there is no entry. */
export function EntrySheet({ entry, onClose }: { entry?: LogEntry; onClose: () => void }) {
  return (
    <Sheet
      visible={!!entry}
      onClose={onClose}
      title={entry ? titleOf(entry) : ""}
      subtitle={entry && byline(entry)}
    >
      {entry && (
        <>
          <Side title={t("log.reason")} lines={entry.after.reason ? [entry.after.reason] : []} />
          <Side
            title={t("log.before")}
            lines={describeSide(entry.before, entry.after, entry.names)}
          />
          <Side
            title={t("log.after")}
            lines={describeSide(entry.after, entry.before, entry.names)}
          />
        </>
      )}
    </Sheet>
  );
}

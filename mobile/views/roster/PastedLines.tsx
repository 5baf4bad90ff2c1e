import type { PastedLine } from "../../../core/roster/parseWalkIns";
import { Badge, Group, ListRow, Section, Text, describeEntrant, dotted } from "../../components";
import { t } from "../../i18n";

/** Enough to see that the columns were understood. Lines that need a look come first. */
const LINES_SHOWN = 40;

function urgencyOf(line: PastedLine) {
  if (line.kind === "problem") return 2;
  return line.kind === "heading" || line.doubt ? 1 : 0;
}

function Line({ line }: { line: PastedLine }) {
  switch (line.kind) {
    case "problem":
      return (
        <ListRow
          tone="bad"
          title={t("roster.paste.line", { number: line.number, text: line.text })}
          subtitle={t(`roster.paste.problem.${line.problem}`, { value: line.value })}
        />
      );
    case "heading":
      return <ListRow tone="neutral" title={line.text} subtitle={t("roster.paste.heading")} />;
    case "player":
      return (
        <ListRow
          title={line.walkIn.displayName}
          subtitle={dotted(describeEntrant(line.walkIn), line.walkIn.disposition, line.walkIn.club)}
          badges={
            line.doubt && <Badge tone="attention" title={t(`roster.paste.doubt.${line.doubt}`)} />
          }
        />
      );
  }
}

export function PastedLines({ lines }: { lines: PastedLine[] }) {
  if (lines.length === 0) return null;
  const problems = lines.filter(({ kind }) => kind === "problem").length;
  const shown = [...lines].sort((a, b) => urgencyOf(b) - urgencyOf(a)).slice(0, LINES_SHOWN);
  return (
    <Section
      title={problems > 0 ? t("roster.paste.fix", { count: problems }) : t("roster.paste.read")}
    >
      <Group>
        {shown.map((line) => (
          <Line key={line.number} line={line} />
        ))}
      </Group>
      {lines.length > shown.length && (
        <Text quiet center>
          {t("roster.paste.more", { count: lines.length - shown.length })}
        </Text>
      )}
    </Section>
  );
}

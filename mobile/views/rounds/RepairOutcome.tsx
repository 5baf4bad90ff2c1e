import Send from "lucide-react-native/icons/send";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";
import { api } from "../../../core/contracts/api";
import type { RepairPreview, RepairRequest } from "../../../core/contracts/repairs";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { listInWords } from "../../../core/rounds/wording";
import {
  Badge,
  Button,
  Column,
  Group,
  ListRow,
  Notice,
  Row,
  Section,
  Text,
  dotted,
  size,
  useAnnounce,
} from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { byId } from "../../models/cache";
import { useApi } from "../../models/query";
import { isTemporary } from "../../utils/api";
import { ActionError } from "../shared/ActionError";
import { Pending, usableData } from "../shared/Loaded";

interface Props {
  round: RoundSummary;
  request: RepairRequest;
  onDone: () => void;
}

function NewTable({ table }: { table: RepairPreview["tables"][number] }) {
  const { nameA, nameB, violations, secondBye } = table;
  const flags = [
    ...violations.map((rule) => t(`rounds.flag.${rule}`)),
    ...(secondBye ? [t("repair.secondBye")] : []),
  ];
  return (
    <ListRow
      title={nameB === null ? t("repair.bye", { name: nameA }) : t("log.against", { nameA, nameB })}
      leading={
        <Text variant="figure" center tone="accent" style={styles.number}>
          {nameB === null ? "–" : table.table}
        </Text>
      }
      subtitle={
        <Column gap="tiny">
          <Text variant="caption" quiet>
            {dotted(table.factionA, table.factionB)}
          </Text>
          {flags.length > 0 && (
            <Row wrap gap="tiny">
              {flags.map((title) => (
                <Badge key={title} tone="bad" icon={TriangleAlert} title={title} />
              ))}
            </Row>
          )}
        </Column>
      }
    />
  );
}

/** The tables that a repair would make, and the button that publishes exactly those. */
export function RepairOutcome({ round, request, onDone }: Props) {
  const announce = useAnnounce();
  const { matchIds, exchange } = request;
  const query = useApi(
    api.previewRepair,
    {
      ...byId(round.id),
      query: { matchIds: matchIds?.join() || undefined, exchange: exchange?.join() },
    },
    { gcTime: 0 },
  );
  const repair = useAction(api.repairRound, {
    onSuccess({ number }) {
      announce({ tone: "good", message: t("repair.done", { number }) });
      onDone();
    },
  });
  // After a lost reply the same call is sent again, though the preview may have moved on.
  const unanswered = repair.error && isTemporary(repair.error) && repair.variables;
  const preview = usableData(query);
  if (unanswered) {
    const again = { title: t("common.retry"), onPress: () => repair.mutate(unanswered) };
    return <Notice tone="bad" message={repair.error?.message} actions={[again]} />;
  }
  if (!preview) return <Pending query={query} />;

  const { tables, dissolved } = preview;
  if (tables.length + dissolved.length === 0) {
    return <Notice message={t(matchIds?.length ? "repair.same" : "repair.nothing")} />;
  }
  const reused = new Set(tables.map(({ table, playerBId }) => playerBId && table));
  const emptied = dissolved.flatMap(({ table, playerBId }) =>
    playerBId && !reused.has(table) ? table : [],
  );
  const underWay = dissolved.flatMap(({ table, state }) => (state === "inPlay" ? table : []));
  const told = tables.length + tables.filter(({ playerBId }) => playerBId).length;
  const shown = tables.map(({ table, playerAId, playerBId }) => ({ table, playerAId, playerBId }));
  const notes = [
    emptied.length > 0 &&
      t("repair.emptied", { count: emptied.length, tables: listInWords(emptied) }),
    told > 0 && t("repair.told", { count: told }),
  ];
  return (
    <>
      {tables.length > 0 && (
        <Section title={t("repair.newTables")}>
          <Group>
            {tables.map((table) => (
              <NewTable key={table.table} table={table} />
            ))}
          </Group>
        </Section>
      )}
      <Text quiet>{notes.filter(Boolean).join(" ") || t("repair.byeGoes")}</Text>
      {underWay.length > 0 && (
        <Notice
          tone="attention"
          message={t("repair.underWay", { count: underWay.length, tables: listInWords(underWay) })}
        />
      )}
      <ActionError error={repair.error} />
      <Button
        icon={Send}
        title={t("repair.publish")}
        loading={repair.isPending}
        onPress={() => repair.mutate({ ...byId(round.id), body: { ...request, shown } })}
      />
    </>
  );
}

const styles = StyleSheet.create({ number: { minWidth: size.touch } });

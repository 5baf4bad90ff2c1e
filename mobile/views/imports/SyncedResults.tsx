import { api } from "../../../core/contracts/api";
import { Badge, Group, ListRow, Notice, Section, Text } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useSyncedResults } from "../../models/imports";
import { ActionError } from "../shared/ActionError";
import { Loaded } from "../shared/Loaded";

const tones = { pending: "attention", sent: "good", failed: "bad" } as const;

export function SyncedResults() {
  const results = useSyncedResults();
  const retry = useAction(api.retrySyncedResults);
  const retryAction = {
    title: t("common.retry"),
    loading: retry.isPending,
    onPress: () => retry.mutate({}),
  };
  return (
    <Section title={t("imports.results.title")}>
      <Loaded query={results}>
        {({ items, failed }) => (
          <>
            {failed > 0 && (
              <Notice
                tone="bad"
                message={t("imports.results.failed", { count: failed })}
                actions={[retryAction]}
              />
            )}
            <ActionError error={retry.error} />
            <Group padded={items.length === 0}>
              {items.length === 0 && <Text quiet>{t("imports.results.none")}</Text>}
              {items.map(({ matchId, tournamentName, roundNumber, state }) => (
                <ListRow
                  key={matchId}
                  title={tournamentName}
                  subtitle={t("imports.results.round", { number: roundNumber })}
                  trailing={
                    <Badge tone={tones[state]} title={t(`imports.results.state.${state}`)} />
                  }
                />
              ))}
            </Group>
          </>
        )}
      </Loaded>
    </Section>
  );
}

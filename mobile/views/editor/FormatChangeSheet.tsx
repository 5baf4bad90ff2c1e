import ListOrdered from "lucide-react-native/icons/list-ordered";
import { useState } from "react";
import { type RankingRules, movesUnder } from "../../../core/standings";
import { Button, ConfirmSheet, FactRow, Group, Movement, Row, Text } from "../../components";
import { t } from "../../i18n";
import { useLedger } from "../../models/standings";
import { Pending } from "../shared/Loaded";

interface Props {
  tournamentId: string;
  /** The rules that are about to be saved. Undefined while the sheet is closed. */
  rules: RankingRules | undefined;
  onConfirm: () => void;
  onClose: () => void;
}

const SHOWN_AT_FIRST = 6;

function Moves({ moves }: { moves: ReturnType<typeof movesUnder> }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? moves : moves.slice(0, SHOWN_AT_FIRST);
  return (
    <Group padded>
      {shown.map(({ playerId, displayName, from, to }) => (
        <FactRow
          key={playerId}
          label={displayName}
          value={
            <Row gap="small">
              <Movement places={from - to} />
              <Text bold tabular>
                {t("formats.change.ranks", { from, to })}
              </Text>
            </Row>
          }
        />
      ))}
      {shown.length < moves.length && (
        <Button
          compact
          variant="plain"
          title={t("formats.change.all", { count: moves.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Group>
  );
}

/** Shows who would move, before an event that has results changes its format. */
export function FormatChangeSheet({ tournamentId, rules, ...sheet }: Props) {
  const query = useLedger(rules && tournamentId);
  const moves = rules && query.data && movesUnder(query.data, rules);
  const count = moves?.length ?? 0;
  return (
    <ConfirmSheet
      {...sheet}
      visible={!!rules}
      icon={ListOrdered}
      title={t("formats.change.question")}
      message={moves && t(count > 0 ? "formats.change.moves" : "formats.change.nobody", { count })}
      confirmTitle={t("formats.change.confirm")}
      cancelTitle={t("events.editor.keepEditing")}
      disabled={!moves}
    >
      {moves ? count > 0 && <Moves moves={moves} /> : <Pending query={query} />}
    </ConfirmSheet>
  );
}

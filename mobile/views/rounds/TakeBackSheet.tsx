import Undo2 from "lucide-react-native/icons/undo-2";
import { api } from "../../../core/contracts/api";
import type { Round, RoundSummary } from "../../../core/contracts/rounds";
import { Column, ConfirmSheet, FactRow, Group } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useRound } from "../../models/rounds";
import { Pending, usableData } from "../shared/Loaded";

interface Props {
  /** Undefined while the sheet is closed, and once any device has taken the round back. */
  round: RoundSummary | undefined;
  rounds: RoundSummary[];
  onClose: () => void;
}

function WhatGoes({ round, draft }: { round: Round; draft: RoundSummary | undefined }) {
  const games = round.matches.filter(({ playerBId }) => playerBId);
  const confirmed = games.filter(({ state }) => state === "confirmed").length;
  const begun = games.filter(({ state }) => state === "inPlay" || state === "reported").length;
  return (
    <Group padded>
      <Column>
        <FactRow label={t("rounds.takeBack.tables")} value={games.length} />
        <FactRow label={t("rounds.takeBack.confirmed")} value={confirmed} />
        <FactRow label={t("rounds.takeBack.begun")} value={begun} />
        {draft && (
          <FactRow
            label={t("rounds.takeBack.draft")}
            value={t("rounds.round", { number: draft.number })}
          />
        )}
      </Column>
    </Group>
  );
}

export function TakeBackSheet({ round, rounds, onClose }: Props) {
  const takeBack = useAction(api.takeBackRound);
  const query = useRound(round?.id);
  const counted = usableData(query);
  const number = round?.number ?? 0;
  const close = () => {
    takeBack.reset();
    onClose();
  };
  return (
    <ConfirmSheet
      danger
      visible={!!round}
      onClose={close}
      icon={Undo2}
      title={t("rounds.takeBack.question", { number })}
      message={t(number === 1 ? "rounds.takeBack.messageFirst" : "rounds.takeBack.message")}
      confirmTitle={t("rounds.takeBack.confirm", { number })}
      loading={takeBack.isPending}
      disabled={!counted}
      error={takeBack.error?.message}
      onConfirm={() =>
        round &&
        takeBack.mutate(
          { params: { id: round.tournamentId, roundId: round.id } },
          { onSuccess: close },
        )
      }
    >
      {counted ? (
        <WhatGoes round={counted} draft={rounds.find(({ state }) => state === "draft")} />
      ) : (
        <Pending query={query} />
      )}
    </ConfirmSheet>
  );
}

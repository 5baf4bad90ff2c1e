import Undo2 from "lucide-react-native/icons/undo-2";
import { api } from "../../../core/contracts/api";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { Column, ConfirmSheet, FactRow, Group } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useRound } from "../../models/rounds";

interface Props {
  /** Undefined while the sheet is closed, and once any device has taken the round back. */
  round: RoundSummary | undefined;
  rounds: RoundSummary[];
  onClose: () => void;
}

function WhatGoes({ roundId, draft }: { roundId: string; draft: RoundSummary | undefined }) {
  const games = useRound(roundId).data?.matches.filter(({ playerBId }) => playerBId);
  if (!games) return null;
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
      error={takeBack.error?.message}
      onConfirm={() =>
        round &&
        takeBack.mutate(
          { params: { id: round.tournamentId, roundId: round.id } },
          { onSuccess: close },
        )
      }
    >
      {round && (
        <WhatGoes roundId={round.id} draft={rounds.find(({ state }) => state === "draft")} />
      )}
    </ConfirmSheet>
  );
}

import type { ReactNode } from "react";
import { api } from "../../../core/contracts/api";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { MAX_ROUNDS, type Tournament } from "../../../core/contracts/tournaments";
import { may } from "../../../core/rights";
import { Button, Notice } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ListReadiness } from "../review/ListReadiness";
import { ActionError } from "../shared/ActionError";
import { StandingsPane } from "../standings/StandingsPane";
import { ControlFrame } from "./ControlFrame";
import { NextRoundCard } from "./NextRoundCard";
import type { Generate } from "./useGenerate";

export interface BetweenRoundsProps {
  tournament: Tournament;
  rounds: RoundSummary[];
  header: ReactNode;
  generate: Generate;
}

function Completion({ tournament, played }: { tournament: Tournament; played: number }) {
  const resume = useAction(api.resumeTournament);
  const extend = useAction(api.editTournament);
  if (played >= tournament.roundCount) {
    return (
      <>
        <Notice tone="good" title={t("rounds.complete")} message={t("rounds.completeHint")} />
        {played < MAX_ROUNDS && may(tournament, "settings") && (
          <Button
            compact
            variant="plain"
            title={t("rounds.oneMore")}
            loading={extend.isPending}
            onPress={() =>
              extend.mutate({ params: { id: tournament.id }, body: { roundCount: played + 1 } })
            }
          />
        )}
        <ActionError error={extend.error} />
      </>
    );
  }
  const action = {
    title: t("rounds.endEarly.resume"),
    loading: resume.isPending,
    onPress: () => resume.mutate({ params: { id: tournament.id } }),
  };
  return (
    <>
      <Notice
        title={t("rounds.complete")}
        message={t("rounds.endEarly.ended", { played, total: tournament.roundCount })}
        actions={may(tournament, "pairing") ? [action] : []}
      />
      <ActionError error={resume.error} />
    </>
  );
}

/** No round is open: the next one waits to be paired, or the tournament is over. */
export function BetweenRounds({ tournament, rounds, header, generate }: BetweenRoundsProps) {
  const { state } = tournament;
  const played = rounds.filter((round) => round.state === "closed").length;
  const top = (
    <>
      {header}
      {state === "draft" && <Notice tone="attention" message={t("rounds.next.unpublished")} />}
      {state === "cancelled" && <Notice tone="bad" message={t("rounds.cancelled")} />}
      {state === "completed" && <Completion tournament={tournament} played={played} />}
      {(state === "published" || state === "running") &&
        played < tournament.roundCount &&
        (may(tournament, "pairing") ? (
          <NextRoundCard tournament={tournament} number={played + 1} generate={generate} />
        ) : (
          <Notice message={t("rounds.next.byOrganizer", { number: played + 1 })} />
        ))}
      <ListReadiness tournament={tournament} />
    </>
  );
  return (
    <ControlFrame scroll={played === 0} tournament={tournament}>
      {played === 0 ? top : <StandingsPane tournament={tournament} header={top} />}
    </ControlFrame>
  );
}

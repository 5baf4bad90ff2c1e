import { router } from "expo-router";
import Gavel from "lucide-react-native/icons/gavel";
import Rows3 from "lucide-react-native/icons/rows-3";
import { useState } from "react";
import type { Match } from "../../../core/contracts/matches";
import type { Tournament } from "../../../core/contracts/tournaments";
import { sideOf } from "../../../core/matches/sides";
import { may } from "../../../core/rights";
import { screenPaths } from "../../../core/screenPaths";
import { PillBar, PillButton } from "../../components";
import { t } from "../../i18n";
import { useSession } from "../../utils/session";
import { ExtraTimeButton } from "../desk/ExtraTimeButton";
import { CallJudgeButton } from "../desk/TablesCall";
import { SettleSheet } from "./SettleSheet";

interface Props {
  match: Match;
  tournament: Tournament;
  /** Whether the match can still take a result. */
  isOpen: boolean;
  /** Whether its round is. */
  isBeingPlayed: boolean;
}

function settleTitle(match: Match, plays: boolean) {
  if (match.state === "confirmed") return t("match.settle.correct");
  return t(plays ? "match.settle.override" : "match.settle.enter");
}

export function MatchTools({ match, tournament, isOpen, isBeingPlayed }: Props) {
  const { user } = useSession();
  const [settling, setSettling] = useState(false);
  const plays = sideOf(match, user?.id) !== null;
  const canSettle =
    isOpen && match.playerBId !== null && may(tournament, plays ? "ownCase" : "results");
  return (
    <>
      <PillBar wrap>
        {plays && isBeingPlayed && match.playerBId !== null && <CallJudgeButton match={match} />}
        {canSettle && (
          <PillButton
            icon={Gavel}
            title={settleTitle(match, plays)}
            onPress={() => setSettling(true)}
          />
        )}
        {canSettle && match.state !== "confirmed" && <ExtraTimeButton match={match} />}
        <PillButton
          icon={Rows3}
          title={t("match.wholeRound")}
          onPress={() => router.dismissTo(screenPaths.eventPage(tournament.id, "live"))}
        />
      </PillBar>
      <SettleSheet
        match={settling ? match : null}
        tournament={tournament}
        onClose={() => setSettling(false)}
      />
    </>
  );
}

import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import type { Match, Score } from "../../../core/contracts/matches";
import { isSameScore, scoreOf, sideOf } from "../../../core/matches/sides";
import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import { queueScore } from "../../models/scores";
import { randomId } from "../../utils/randomId";
import { useSession } from "../../utils/session";
import { asTyped, useScoreForm } from "../match/useScoreForm";
import { describeScore } from "../match/wording";

/** A slip that was not saved. It stays on screen, since a typist's eyes are on the paper. */
export interface SetAsideSlip {
  id: string;
  table: string;
  score: Score;
}

export const matchAt = (matches: Match[], table: string) =>
  matches.find((match) => match.playerBId !== null && match.table === Number(table));

/** One paper slip after another. Saving never waits for the server, so the next can follow. */
export function useSlipForm(matches: Match[]) {
  const { user } = useSession();
  const announce = useAnnounce();
  const form = useScoreForm(asTyped(null));
  const tableInput = useRef<TextInput>(null);
  const [table, setTable] = useState("");
  const [lastSaved, setLastSaved] = useState<string>();
  const [setAside, keepAside] = useState<SetAsideSlip[]>([]);
  const match = matchAt(matches, table);

  function enter(score: Score) {
    // A mistyped table number must not overwrite another table's result.
    if (!match || (match.state === "confirmed" && !isSameScore(score, scoreOf(match)))) {
      setLastSaved(undefined);
      return keepAside([...setAside, { id: randomId(), table, score }]);
    }
    queueScore(match, score).catch(() =>
      announce({ tone: "bad", message: t("match.report.notSaved") }),
    );
    const phrase = sideOf(match, user?.id) ? "rounds.slip.reported" : "rounds.slip.saved";
    setLastSaved(t(phrase, { table: match.table, score: describeScore(match, score) }));
  }

  const save = form.handleSubmit((score) => {
    enter(score);
    setTable("");
    form.reset(asTyped(null));
    tableInput.current?.focus();
  });
  const dismiss = (slip: SetAsideSlip) => keepAside(setAside.filter((each) => each !== slip));

  return { form, tableInput, table, setTable, match, lastSaved, setAside, dismiss, save };
}

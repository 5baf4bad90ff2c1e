import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import type { Match, Score } from "../../../core/contracts/matches";
import type { Round } from "../../../core/contracts/rounds";
import { isSameResult, resultOf } from "../../../core/matches/seen";
import { sideOf } from "../../../core/matches/sides";
import { t } from "../../i18n";
import { findPendingScore } from "../../models/scores";
import { setAsideSlips } from "../../models/typed";
import { randomId } from "../../utils/randomId";
import { useSession } from "../../utils/session";
import { asTyped, useScoreForm } from "../match/useScoreForm";
import { useSendScore } from "../match/useSendScore";
import { describeScore } from "../match/wording";
import { useDeviceWriter } from "../shared/useDeviceWriter";

export const matchAt = (matches: Match[], table: string) =>
  matches.find((match) => match.playerBId !== null && match.table === Number(table));

/** One paper slip after another. Saving never waits for the server, so the next can follow. */
export function useSlipForm({ id: roundId, matches }: Round) {
  const { user } = useSession();
  const write = useDeviceWriter();
  const sendScore = useSendScore();
  const form = useScoreForm();
  const tableInput = useRef<TextInput>(null);
  const [table, setTable] = useState("");
  const [lastSaved, setLastSaved] = useState<string>();
  const match = matchAt(matches, table);

  function enter(score: Score) {
    // A mistyped table number must not overwrite another table's result, sent or not.
    const earlier = match && (findPendingScore(match.id)?.item.score ?? resultOf(match));
    if (!match || (earlier && !isSameResult(earlier, score))) {
      const slips = [...(setAsideSlips.get(roundId) ?? []), { id: randomId(), table, score }];
      setLastSaved(undefined);
      return void write(() => setAsideSlips.keep(roundId, slips));
    }
    const plays = sideOf(match, user?.id) !== null;
    sendScore(match, score, plays ? "report" : "ruling");
    const phrase = plays ? "rounds.slip.reported" : "rounds.slip.saved";
    setLastSaved(t(phrase, { table: match.table, score: describeScore(match, score) }));
  }

  const save = () =>
    void form.handleSubmit((score) => {
      enter(score);
      setTable("");
      form.reset(asTyped(null));
      tableInput.current?.focus();
    })();

  return { form, tableInput, table, setTable, match, lastSaved, save };
}

import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import type { Match } from "../../../core/contracts/matches";
import { isSameScore, scoreOf } from "../../../core/matches/sides";
import { t } from "../../i18n";
import { queueScore } from "../../models/scores";
import { asTyped, useScoreForm } from "../match/useScoreForm";
import { describeScore } from "../match/wording";

/** One paper slip after another. Saving never waits for the server, so the next can follow at once. */
export function useSlipForm(matches: Match[]) {
  const form = useScoreForm(asTyped(null));
  const tableInput = useRef<TextInput>(null);
  const [table, setTable] = useState("");
  const [note, setNote] = useState<{ tone: "good" | "bad"; text: string }>();
  const match = matches.find((each) => each.playerBId && each.table === Number(table));

  function refuse(text: string) {
    setNote({ tone: "bad", text });
    tableInput.current?.focus();
  }

  const save = form.handleSubmit((score) => {
    if (!match) return refuse(t("rounds.slip.noTable", { table }));
    const entered = { table: match.table, score: describeScore(match, score) };
    if (match.state !== "confirmed") {
      queueScore(match, score).catch(() => refuse(t("match.report.notSaved")));
    } else if (!isSameScore(score, scoreOf(match))) {
      // A mistyped table number must not overwrite another table's result.
      return refuse(t("rounds.slip.notSaved", entered));
    }
    setNote({ tone: "good", text: t("rounds.slip.saved", entered) });
    setTable("");
    form.reset(asTyped(null));
    tableInput.current?.focus();
  });

  return { form, tableInput, table, setTable, match, note, save };
}

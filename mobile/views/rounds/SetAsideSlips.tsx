import type { Match } from "../../../core/contracts/matches";
import type { Round } from "../../../core/contracts/rounds";
import { resultOf, seenIn } from "../../../core/matches/seen";
import { Notice } from "../../components";
import { t } from "../../i18n";
import { usePendingScore } from "../../models/scores";
import { type SetAsideSlip, setAsideSlips } from "../../models/typed";
import { useSendScore } from "../match/useSendScore";
import { describeEntry, describeScore } from "../match/wording";
import { useDeviceWriter } from "../shared/useDeviceWriter";
import { matchAt } from "./useSlipForm";

interface Props {
  slip: SetAsideSlip;
  /** Undefined if the round has no such table. */
  match: Match | undefined;
  onDone: () => void;
}

function SlipNotice({ slip: { table, score }, match, onDone }: Props) {
  const sendScore = useSendScore();
  const pending = usePendingScore(match?.id)?.item.score;
  const notice = { tone: "bad", title: t("rounds.slip.notSaved") } as const;
  const discard = { title: t("rounds.slip.discard"), onPress: onDone };
  if (!match) {
    const message = t("rounds.slip.noTableFor", { table, ...score });
    return <Notice {...notice} message={message} actions={[discard]} />;
  }

  const standing = pending ?? resultOf(match);
  const phrase = pending ? "doubled" : standing ? "disputed" : "forTable";
  const message = t(`rounds.slip.${phrase}`, {
    table: match.table,
    standing: standing ? describeEntry(match, standing) : "",
    score: describeScore(match, score),
  });
  const use = {
    title: t("rounds.slip.correct"),
    agreesTo: JSON.stringify(seenIn(match)),
    onPress() {
      sendScore(match, score, "ruling");
      onDone();
    },
  };
  return <Notice {...notice} message={message} actions={[use, discard]} />;
}

/** Slips that were not saved. They stay until they are dealt with: a typist's eyes are on the paper. */
export function SetAsideSlips({ round: { id, matches } }: { round: Round }) {
  const write = useDeviceWriter();
  const slips = setAsideSlips.use(id) ?? [];

  function remove(slip: SetAsideSlip) {
    const others = slips.filter((each) => each !== slip);
    void write(() => setAsideSlips.keep(id, others.length > 0 ? others : undefined));
  }

  return slips.map((slip) => (
    <SlipNotice
      key={slip.id}
      slip={slip}
      match={matchAt(matches, slip.table)}
      onDone={() => remove(slip)}
    />
  ));
}

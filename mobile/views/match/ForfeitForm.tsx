import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import type { Forfeit, Match } from "../../../core/contracts/matches";
import { SIDES, otherSide, seatOf } from "../../../core/matches/sides";
import { Group, Icon, ListRow } from "../../components";
import { t } from "../../i18n";
import { RulingButton } from "./RulingButton";
import type { Ruling } from "./useRuling";

interface Props {
  match: Match;
  byeVp: number;
  ruling: Ruling;
}

export function ForfeitForm({ match, byeVp, ruling }: Props) {
  const [forfeit, setForfeit] = useState(match.forfeit);
  const choices: { value: Forfeit; title: string; subtitle: string }[] = [
    ...SIDES.map((side) => ({
      value: side,
      title: t("match.settle.forfeits", { name: seatOf(match, side).name }),
      subtitle: t("match.settle.forfeitEffect", {
        name: seatOf(match, otherSide(side)).name,
        vp: byeVp,
      }),
    })),
    {
      value: "both",
      title: t("match.outcome.bothForfeit"),
      subtitle: t("match.settle.bothEffect"),
    },
  ];
  const entry = forfeit ? { forfeit } : undefined;

  return (
    <>
      <Group>
        {choices.map(({ value, ...words }) => (
          <ListRow
            key={value}
            {...words}
            selected={value === forfeit}
            trailing={value === forfeit && <Icon icon={Check} tone="accent" />}
            onPress={() => setForfeit(value)}
          />
        ))}
      </Group>
      <RulingButton
        match={match}
        ruling={ruling}
        entry={entry}
        title={t("match.settle.confirmForfeit")}
        disabled={!entry}
        onPress={() => entry && ruling.send(entry)}
      />
    </>
  );
}

import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import type { Forfeit, Match } from "../../../core/contracts/matches";
import { SIDES, otherSide, seatOf } from "../../../core/matches/sides";
import { Button, Group, Icon, ListRow } from "../../components";
import { t } from "../../i18n";
import { useForfeitMatch } from "../../models/matches";
import { ActionError } from "../shared/ActionError";

interface Props {
  match: Match;
  byeVp: number;
  onDone: (match: Match) => void;
}

export function ForfeitForm({ match, byeVp, onDone }: Props) {
  const record = useForfeitMatch();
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
  const save = () =>
    forfeit &&
    record.mutate(
      { params: { id: match.id }, body: { forfeit } },
      { onSuccess: (saved) => onDone(saved) },
    );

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
      <ActionError error={record.error} />
      <Button
        title={t("match.settle.confirmForfeit")}
        disabled={!forfeit}
        loading={record.isPending}
        onPress={save}
      />
    </>
  );
}

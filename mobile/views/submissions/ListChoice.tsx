import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { totalPoints } from "../../../core/lists";
import { Button, Group, Icon, ListRow } from "../../components";
import { t } from "../../i18n";
import type { DeviceList } from "../../models/lists";
import { PointsFigure } from "../armies/PointsFigure";
import { describeArmy } from "../armies/wording";

/** With more lists than this, the choice folds away once it is made. */
const ALWAYS_SHOWN = 3;

export const chosenAmong = (lists: DeviceList[], id: string | null) =>
  lists.length === 1 ? lists[0] : lists.find((list) => list.id === id);

interface Props {
  lists: DeviceList[];
  chosen: DeviceList | undefined;
  eventLimit: number | null;
  onChoose: (listId: string | null) => void;
}

export function ListChoice({ lists, chosen, eventLimit, onChoose }: Props) {
  const folded = chosen && lists.length > ALWAYS_SHOWN;
  return (
    <>
      <Group>
        {(folded ? [chosen] : lists).map((list) => (
          <ListRow
            key={list.id}
            selected={list === chosen}
            leading={
              list === chosen ? <Icon icon={CircleCheck} tone="accent" /> : <Icon icon={Circle} />
            }
            title={list.name}
            subtitle={describeArmy(list)}
            trailing={
              <PointsFigure total={totalPoints(list)} limit={eventLimit ?? list.pointsLimit} />
            }
            onPress={() => onChoose(folded ? null : list.id)}
          />
        ))}
      </Group>
      {folded && (
        <Button
          compact
          variant="plain"
          title={t("lists.submit.chooseAnother")}
          onPress={() => onChoose(null)}
        />
      )}
    </>
  );
}

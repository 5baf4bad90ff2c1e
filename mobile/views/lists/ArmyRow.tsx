import { router } from "expo-router";
import type { EventEntry } from "../../../core/contracts/submissions";
import { Badge, Column, Dot, ListRow, Row, Text, type Tone } from "../../components";
import { t } from "../../i18n";
import type { ListValues } from "../../models/unsavedLists";
import { listStatusTones } from "../armies/ListStatusBadge";
import { PointsFigure } from "../armies/PointsFigure";
import { listPaths } from "../armies/listPaths";
import { describeArmy } from "../armies/wording";
import { typedTotal } from "./RunningTotal";

const markTones = {
  changed: "attention",
  pending: "accent",
  neverSaved: "neutral",
  unsaved: "neutral",
  unsynced: "neutral",
  copy: "accent",
} satisfies Record<string, Tone>;

export interface Army {
  id: string;
  list: ListValues;
  marks: Partial<Record<keyof typeof markTones, boolean>>;
  /** The events that it was submitted to. */
  entries: EventEntry[];
}

interface Props {
  army: Army;
  first: boolean;
  last: boolean;
}

export function ArmyRow({ army: { id, list, marks, entries }, ...position }: Props) {
  const shown = (Object.keys(markTones) as (keyof typeof markTones)[]).filter(
    (mark) => marks[mark],
  );
  return (
    <ListRow
      {...position}
      title={list.name.trim() || t("lists.untitled")}
      badges={shown.map((mark) => (
        <Badge key={mark} tone={markTones[mark]} title={t(`lists.badge.${mark}`)} />
      ))}
      subtitle={
        <Column gap="tiny">
          <Text quiet numberOfLines={1}>
            {describeArmy(list)}
          </Text>
          {entries.map(({ tournament, registration: { listStatus } }) => (
            <Row key={tournament.id} gap="tiny">
              <Dot tone={listStatusTones[listStatus]} />
              <Text variant="caption" quiet>
                {tournament.name} · {t(`lists.status.${listStatus}`)}
              </Text>
            </Row>
          ))}
        </Column>
      }
      trailing={<PointsFigure total={typedTotal(list.units)} limit={list.pointsLimit || 0} />}
      onPress={() => router.push(marks.neverSaved ? listPaths.build(id) : listPaths.edit(id))}
    />
  );
}

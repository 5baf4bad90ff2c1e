import { EDGES, type Placement, edgeDistances } from "../../../core/terrain/geometry";
import { Column, FactRow } from "../../components";
import { t } from "../../i18n";
import { formatInches } from "./inches";

export function PieceFacts({ piece }: { piece: Placement }) {
  const distances = edgeDistances(piece);
  return (
    <Column>
      {EDGES.map((edge) => (
        <FactRow
          key={edge}
          label={t(`terrain.from.${edge}`)}
          value={formatInches(distances[edge])}
        />
      ))}
      <FactRow label={t("terrain.width")} value={formatInches(piece.width)} />
      <FactRow label={t("terrain.depth")} value={formatInches(piece.depth)} />
      <FactRow
        label={t("terrain.rotation")}
        value={t("terrain.degrees", { degrees: piece.rotationDeg })}
      />
    </Column>
  );
}

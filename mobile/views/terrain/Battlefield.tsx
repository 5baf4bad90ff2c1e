import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import type { TerrainPiece } from "../../../core/contracts/terrain";
import { BATTLEFIELD } from "../../../core/terrain/geometry";
import { isSample, piecesOnTable } from "../../../core/terrain/layout";
import { Button, Column, Row, Sheet, Text } from "../../components";
import { t } from "../../i18n";
import { useTerrain } from "../../models/tournaments";
import { Loaded } from "../shared/Loaded";
import { BattlefieldMap } from "./BattlefieldMap";
import { PieceFacts } from "./PieceFacts";
import { formatInches } from "./inches";

interface Props {
  tournamentId: string;
  /** Without one, only the pieces that every table has. */
  table?: number | null;
  onEdit?: (piece: TerrainPiece) => void;
}

const battlefieldSize = () =>
  t("terrain.size", {
    width: formatInches(BATTLEFIELD.width),
    depth: formatInches(BATTLEFIELD.depth),
  });

const scopeOf = ({ table }: TerrainPiece) =>
  table === null ? t("terrain.allTables") : t("terrain.onlyTable", { table });

export function Battlefield({ tournamentId, table = null, onEdit }: Props) {
  const terrain = useTerrain(tournamentId);
  // The measuring lines stay on the map after the sheet has closed.
  const [chosenId, setChosenId] = useState<string>();
  const [sheetOpen, setSheetOpen] = useState(false);
  const pieces = piecesOnTable(terrain.data ?? [], table);
  const chosen = pieces.find(({ id }) => id === chosenId);

  const choose = ({ id }: TerrainPiece) => {
    setChosenId(id);
    setSheetOpen(true);
  };
  const edit = (piece: TerrainPiece) => {
    setSheetOpen(false);
    onEdit?.(piece);
  };

  return (
    <Loaded query={terrain}>
      {() => (
        <Column gap="small">
          {isSample(terrain.data ?? []) && (
            <Text variant="caption" tone="attention">
              {t("terrain.sample")}
            </Text>
          )}
          <BattlefieldMap pieces={pieces} measured={chosen} onPress={choose} />
          <Row wrap gap="small" justify="space-between">
            <Text variant="caption" quiet>
              {t(pieces.length > 0 ? "terrain.hint" : "terrain.empty")}
            </Text>
            <Text variant="caption" quiet>
              {battlefieldSize()}
            </Text>
          </Row>
          {chosen && (
            <Sheet
              visible={sheetOpen}
              onClose={() => setSheetOpen(false)}
              title={t(`terrain.shape.${chosen.shape}`)}
              subtitle={`${scopeOf(chosen)}. ${t("terrain.measuredTo")}`}
            >
              <BattlefieldMap pieces={pieces} measured={chosen} />
              <PieceFacts piece={chosen} />
              {onEdit && (
                <Button
                  variant="tinted"
                  icon={Pencil}
                  title={t("terrain.form.edit")}
                  onPress={() => edit(chosen)}
                />
              )}
            </Sheet>
          )}
        </Column>
      )}
    </Loaded>
  );
}

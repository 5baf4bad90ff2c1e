import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { may } from "../../../core/rights";
import { screenPaths } from "../../../core/screenPaths";
import { Chip, ChipBar, CreateButton, Screen } from "../../components";
import { t } from "../../i18n";
import { useTerrain, useTournament } from "../../models/tournaments";
import { Battlefield } from "./Battlefield";
import type { EditedPiece } from "./PieceForm";
import { PieceSheet } from "./PieceSheet";

const newPiece = { shape: "rect", x: 27, y: 20, width: 6, depth: 4, rotationDeg: 0 } as const;

export function TerrainScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const tournament = useTournament(id).data;
  const terrain = useTerrain(id);
  const [chosenTable, setChosenTable] = useState<number | null>(null);
  const [editing, setEditing] = useState<EditedPiece | null>(null);

  const mayEdit = may(tournament, "terrain");
  const ownLayouts = [...new Set(terrain.data?.flatMap(({ table }) => table ?? []))].sort(
    (a, b) => a - b,
  );
  const table = ownLayouts.find((number) => number === chosenTable) ?? null;

  return (
    <Screen
      scroll
      title={t("terrain.title")}
      subtitle={tournament?.name}
      parent={screenPaths.event(id)}
      onRefresh={terrain.refetch}
      floating={
        mayEdit && (
          <CreateButton
            label={t("terrain.form.add")}
            onPress={() => setEditing({ ...newPiece, table })}
          />
        )
      }
    >
      {ownLayouts.length > 0 && (
        <ChipBar>
          {[null, ...ownLayouts].map((number) => (
            <Chip
              key={number ?? "all"}
              title={number === null ? t("terrain.allTables") : t("match.table", { table: number })}
              selected={number === table}
              onPress={() => setChosenTable(number)}
            />
          ))}
        </ChipBar>
      )}
      <Battlefield tournamentId={id} table={table} onEdit={mayEdit ? setEditing : undefined} />
      <PieceSheet
        tournamentId={id}
        piece={editing}
        onClose={(saved) => {
          setEditing(null);
          if (saved?.table) setChosenTable(saved.table);
        }}
      />
    </Screen>
  );
}

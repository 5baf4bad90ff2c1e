import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import type { z } from "zod";
import { api } from "../../../core/contracts/api";
import {
  type TerrainInput,
  type TerrainPiece,
  terrainFieldsSchema,
} from "../../../core/contracts/terrain";
import { describeOverhang } from "../../../core/terrain/geometry";
import { piecesOnTable } from "../../../core/terrain/layout";
import { Button, Notice, NumberField, Row, Segments } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useTerrain } from "../../models/tournaments";
import { ActionError } from "../shared/ActionError";
import { BattlefieldMap } from "./BattlefieldMap";
import { RemovePieceButton } from "./RemovePieceButton";

/** A new piece has no id. */
export type EditedPiece = TerrainInput & { id?: string };

interface Props {
  tournamentId: string;
  piece: EditedPiece;
  onEdited: (edited: boolean) => void;
  onDone: (saved?: TerrainPiece) => void;
}

type NumberName = Exclude<keyof TerrainInput, "shape">;

export function PieceForm({ tournamentId: id, piece, onEdited, onDone }: Props) {
  const add = useAction(api.addTerrainPiece);
  const pieces = useTerrain(id).data ?? [];
  const stored = pieces.find((each) => each.id === piece.id);
  const update = useAction(api.updateTerrainPiece, { replaces: stored });
  const others = pieces.filter((other) => other.id !== piece.id);
  const { control, handleSubmit, formState } = useForm<
    z.input<typeof terrainFieldsSchema>,
    unknown,
    TerrainInput
  >({
    resolver: zodResolver(terrainFieldsSchema),
    defaultValues: piece,
  });
  useEffect(() => onEdited(formState.isDirty), [onEdited, formState.isDirty]);
  const typed = terrainFieldsSchema.safeParse(useWatch({ control })).data;
  const overhang = typed && describeOverhang(typed);
  const params = piece.id ? { id, pieceId: piece.id } : null;

  const save = handleSubmit((body) => {
    if (params) update.mutate({ params, body }, { onSuccess: onDone });
    else add.mutate({ params: { id }, body }, { onSuccess: onDone });
  });

  const numberField = (name: NumberName, label: string, hint?: string) => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <NumberField
          {...field}
          decimal={name !== "table" && name !== "rotationDeg"}
          label={label}
          hint={hint}
          error={fieldState.error?.message}
          style={styles.half}
        />
      )}
    />
  );

  return (
    <>
      <BattlefieldMap
        pieces={piecesOnTable(others, typed?.table ?? null)}
        measured={typed}
        style={styles.preview}
      />
      <Controller
        control={control}
        name="shape"
        render={({ field: { value, onChange } }) => (
          <Segments
            label={t("terrain.shape.label")}
            options={terrainFieldsSchema.shape.shape.options.map((shape) => ({
              value: shape,
              label: t(`terrain.shape.${shape}`),
            }))}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Row gap="medium" align="flex-start">
        {numberField("x", t("terrain.from.left"))}
        {numberField("y", t("terrain.from.top"))}
      </Row>
      <Row gap="medium" align="flex-start">
        {numberField("width", t("terrain.width"))}
        {numberField("depth", t("terrain.depth"))}
      </Row>
      <Row gap="medium" align="flex-start">
        {numberField("rotationDeg", t("terrain.rotation"), t("terrain.form.rotationHint"))}
        {numberField("table", t("terrain.form.table"), t("terrain.form.tableHint"))}
      </Row>
      {!!overhang && <Notice tone="bad" message={overhang} />}
      <ActionError error={add.error ?? update.error} />
      <Row gap="small">
        {params && (
          <RemovePieceButton params={params} onRemoved={() => onDone()} style={styles.half} />
        )}
        <Button
          title={t("common.save")}
          disabled={!!overhang}
          loading={add.isPending || update.isPending}
          onPress={save}
          style={styles.half}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  preview: { maxWidth: 300, alignSelf: "center" },
});

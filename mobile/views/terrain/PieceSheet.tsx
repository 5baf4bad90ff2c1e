import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import type { TerrainPiece } from "../../../core/contracts/terrain";
import { ConfirmSheet, Sheet } from "../../components";
import { t } from "../../i18n";
import { type EditedPiece, PieceForm } from "./PieceForm";

interface Props {
  tournamentId: string;
  /** Null while the sheet is closed. */
  piece: EditedPiece | null;
  onClose: (saved?: TerrainPiece) => void;
}

export function PieceSheet({ tournamentId, piece, onClose }: Props) {
  const [edited, setEdited] = useState(false);
  const [asking, setAsking] = useState(false);
  const discard = () => {
    setAsking(false);
    onClose();
  };
  return (
    <Sheet
      visible={!!piece}
      onClose={() => (edited ? setAsking(true) : onClose())}
      title={t(piece?.id ? "terrain.form.edit" : "terrain.form.add")}
      subtitle={t("terrain.form.units")}
    >
      {piece && (
        <PieceForm
          tournamentId={tournamentId}
          piece={piece}
          onEdited={setEdited}
          onDone={onClose}
        />
      )}
      <ConfirmSheet
        danger
        visible={asking}
        icon={Trash}
        title={t("terrain.form.discardTitle")}
        confirmTitle={t("terrain.form.discard")}
        onConfirm={discard}
        onClose={() => setAsking(false)}
      />
    </Sheet>
  );
}

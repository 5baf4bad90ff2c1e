import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import { Button, type ButtonProps, ConfirmSheet } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";

interface Props extends Pick<ButtonProps, "style"> {
  params: { id: string; pieceId: string };
  onRemoved: () => void;
}

export function RemovePieceButton({ params, onRemoved, style }: Props) {
  const remove = useAction(api.removeTerrainPiece);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        tone="bad"
        title={t("common.remove")}
        onPress={() => setAsking(true)}
        style={style}
      />
      <ConfirmSheet
        danger
        visible={asking}
        onClose={() => setAsking(false)}
        icon={Trash}
        title={t("terrain.form.removeTitle")}
        message={t("terrain.form.removeMessage")}
        confirmTitle={t("terrain.form.remove")}
        loading={remove.isPending}
        error={remove.error?.message}
        onConfirm={() => remove.mutate({ params }, { onSuccess: onRemoved })}
      />
    </>
  );
}

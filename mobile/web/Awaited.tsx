import { useSegments } from "expo-router";
import { type ComponentType, useEffect } from "react";
import { create } from "zustand";
import { Loading, Notice, Screen, Sheet } from "../components";
import { t } from "../i18n";
import { fetchChunk } from "./chunks";

const useLater = create<{ findView?: (name: string) => unknown; isDelayed?: boolean }>(() => ({}));

let loading: Promise<void> | undefined;

export const loadLaterViews = () =>
  (loading ??= fetchChunk("later", () => useLater.setState({ isDelayed: true }))
    .then(() => import("./laterViews"))
    .then(({ findView }) => useLater.setState({ findView })));

function Waiting() {
  const isDelayed = useLater((later) => later.isDelayed);
  useEffect(() => void loadLaterViews(), []);
  return isDelayed ? <Notice tone="attention" message={t("common.stillLoading")} /> : <Loading />;
}

function WaitingScreen() {
  const [group] = useSegments();
  return (
    <Screen tab={group === "(tabs)"} title={t("common.loading")}>
      <Waiting />
    </Screen>
  );
}

interface Props {
  /** Its ending says whether it is a screen, a sheet or a part of one. */
  name: string;
  props: { visible?: boolean; onClose?: () => void };
}

/** A view whose code may still be on its way. */
export function Awaited({ name, props }: Props) {
  const findView = useLater((later) => later.findView);
  if (findView) {
    const View = findView(name) as ComponentType;
    return <View {...(props as object)} />;
  }
  if (name.endsWith("Screen")) return <WaitingScreen />;
  if (name.endsWith("Sheet")) {
    return (
      <Sheet
        title={t("common.loading")}
        visible={!!props.visible}
        onClose={() => props.onClose?.()}
      >
        <Waiting />
      </Sheet>
    );
  }
  return <Waiting />;
}

import { useContextBridge } from "its-fine";
import { Fragment, type ReactNode, useEffect, useEffectEvent, useId, useLayoutEffect } from "react";
import { BackHandler } from "react-native";
import { create } from "zustand";

// A `Modal` is a second window on Android, whose fields get no keyboard as it opens, and iOS shows
// only one at a time. `FullWindowOverlay` covers the system's own pop-ups. So overlays are plain
// views at the root of the app.

const useOverlays = create<Record<string, ReactNode>>(() => ({}));

interface Props {
  /** Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Draws its children in the `OverlayHost`, with every context that they would have had here. */
export function Overlay({ onRequestClose, children }: Props) {
  const id = useId();
  const Contexts = useContextBridge();
  useLayoutEffect(() => useOverlays.setState({ [id]: <Contexts>{children}</Contexts> }));
  useLayoutEffect(
    () => () => useOverlays.setState(({ [id]: _gone, ...others }) => others, true),
    [id],
  );

  const goBack = useEffectEvent(onRequestClose);
  useEffect(() => {
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, []);
  return null;
}

/** The open overlays, the newest on top. */
export function OverlayHost() {
  return Object.entries(useOverlays()).map(([id, view]) => <Fragment key={id}>{view}</Fragment>);
}

import type { ReactNode } from "react";
import { Modal } from "react-native";

export interface OverlayProps {
  label: string;
  /** Android's back button, or Escape in a browser. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Draws over the whole window while staying in the React tree, so context reaches its children. */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

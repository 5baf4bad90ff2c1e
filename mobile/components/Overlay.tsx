import type { ReactNode } from "react";
import { Modal } from "react-native";

export interface OverlayProps {
  label: string;
  /** Another overlay is on top, so screen readers skip this one. */
  covered?: boolean;
  /** Android's back button, or Escape in a browser. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Draws over the whole window while staying in the React tree, so context reaches its children. */
export function Overlay({ label, covered, onRequestClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

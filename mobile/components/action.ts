import type { Glyph } from "./Icon";

/** A button that another component draws. */
export interface Action {
  title: string;
  onPress: () => void;
  icon?: Glyph;
  loading?: boolean;
  disabled?: boolean;
}

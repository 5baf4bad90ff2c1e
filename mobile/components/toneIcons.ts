import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { Glyph } from "./Icon";
import type { Tone } from "./theme";

/** A shape for each tone, so that colour never carries a message alone. */
export const toneIcons: Record<Tone, Glyph> = {
  neutral: Info,
  accent: Info,
  good: CircleCheck,
  attention: TriangleAlert,
  bad: CircleAlert,
};

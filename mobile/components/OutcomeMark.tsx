import Circle from "lucide-react-native/icons/circle";
import Minus from "lucide-react-native/icons/minus";
import X from "lucide-react-native/icons/x";
import type { StyleProp, ViewStyle } from "react-native";
import { t } from "../i18n";
import { Icon } from "./Icon";

const marks = {
  win: { icon: Circle, tone: "good" },
  draw: { icon: Minus, tone: "neutral" },
  loss: { icon: X, tone: "neutral" },
} as const;

interface Props {
  outcome: keyof typeof marks;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function OutcomeMark({ outcome, size = 26, style }: Props) {
  return (
    <Icon {...marks[outcome]} size={size} label={t(`common.outcome.${outcome}`)} style={style} />
  );
}

import { ActivityIndicator } from "react-native";
import { type Glyph, Icon } from "./Icon";

interface Props {
  icon?: Glyph;
  loading?: boolean;
  color: string;
  size?: number;
}

/** A button's icon, which gives way to a spinner while the button works. */
export function BusyIcon({ icon, loading, color, size = 18 }: Props) {
  if (loading) return <ActivityIndicator aria-hidden color={color} size="small" />;
  return icon ? <Icon icon={icon} size={size} color={color} /> : null;
}

import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { t } from "../i18n";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { useTheme } from "./theme";

export const describeMovement = (places: number) =>
  places === 0
    ? ""
    : t(places > 0 ? "standings.up" : "standings.down", { count: Math.abs(places) });

/** Places gained, or lost if negative. Draws nothing for none. */
export function Movement({ places }: { places: number }) {
  const { tones } = useTheme();
  if (places === 0) return null;
  const tone = places > 0 ? "good" : "bad";
  return (
    <Row accessible role="img" aria-label={describeMovement(places)}>
      <Icon icon={places > 0 ? ArrowUp : ArrowDown} size={12} color={tones[tone].text} />
      <Text variant="caption" bold tabular tone={tone}>
        {Math.abs(places)}
      </Text>
    </Row>
  );
}

import Megaphone from "lucide-react-native/icons/megaphone";
import { Icon, Row, radius, space, useTheme } from "../../components";
import { useAnnouncement } from "../../models/desk";
import { BoardText } from "./BoardText";
import { useBoardScale } from "./boardScale";

export function BoardAnnouncement({ tournamentId }: { tournamentId: string }) {
  const text = useAnnouncement(tournamentId);
  const scale = useBoardScale();
  const { tint, text: color } = useTheme().tones.attention;
  if (!text) return null;
  const gap = space.small * scale;
  return (
    <Row
      role="status"
      style={{ gap, padding: gap, borderRadius: radius.medium, backgroundColor: tint }}
    >
      <Icon icon={Megaphone} size={20 * scale} color={color} />
      <BoardText variant="heading" tone="attention" numberOfLines={undefined}>
        {text}
      </BoardText>
    </Row>
  );
}

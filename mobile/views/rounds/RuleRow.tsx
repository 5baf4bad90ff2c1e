import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { StyleSheet } from "react-native";
import {
  Icon,
  IconButton,
  Row,
  RowFrame,
  type RowFrameProps,
  SwitchRow,
  size,
  space,
} from "../../components";
import { t } from "../../i18n";
import { DragHandle } from "./DragHandle";
import type { DragHandleProps } from "./dragHandleProps";

interface Props extends RowFrameProps {
  title: string;
  subtitle: string;
  enabled: boolean;
  onToggle: (enabled: boolean) => void;
  onMove: (step: -1 | 1) => void;
  handle: Omit<DragHandleProps, "children">;
}

/** A row that is switched on or off, and moved by dragging or with its arrows. */
export function RuleRow({ title, subtitle, enabled, onToggle, onMove, handle, ...frame }: Props) {
  return (
    <RowFrame {...frame}>
      <Row>
        <DragHandle {...handle}>
          <Icon icon={GripVertical} style={styles.grip} />
        </DragHandle>
        <SwitchRow
          last
          title={title}
          subtitle={subtitle}
          value={enabled}
          onChange={onToggle}
          style={styles.main}
        />
        <IconButton
          icon={ArrowUp}
          tone="neutral"
          label={t("rounds.rules.moveUp", { rule: title })}
          disabled={frame.first}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon={ArrowDown}
          tone="neutral"
          label={t("rounds.rules.moveDown", { rule: title })}
          disabled={frame.last}
          onPress={() => onMove(1)}
        />
      </Row>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  grip: { width: size.touch, height: size.row, alignItems: "center", justifyContent: "center" },
  main: {
    flex: 1,
    marginHorizontal: -space.medium,
    backgroundColor: "transparent",
    // The grip and the arrows keep their whole touch areas where the margins overlap.
    zIndex: -1,
  },
});

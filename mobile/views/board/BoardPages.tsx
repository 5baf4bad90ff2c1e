import ChevronRight from "lucide-react-native/icons/chevron-right";
import Hourglass from "lucide-react-native/icons/hourglass";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  Column,
  EmptyState,
  Group,
  IconButton,
  Row,
  RowFrame,
  size,
  space,
} from "../../components";
import { t } from "../../i18n";
import { BoardText } from "./BoardText";
import { useBoardScale } from "./boardScale";
import { type BoardContent, layOutPages } from "./layOutPages";
import { usePaging } from "./usePaging";

export function BoardPages(content: BoardContent) {
  const scale = useBoardScale();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const pages = layOutPages(content, { width: room.width / scale, height: room.height / scale });
  const { index, held, toggleHeld, next } = usePaging(pages.length, content.round?.id);
  const page = room.height > 0 ? pages[index] : undefined;
  const gap = space.small * scale;

  return (
    <Column flex gap="small">
      <Row gap="small" style={styles.heading}>
        <BoardText variant="title" role="heading" aria-level={2} style={styles.fill}>
          {page?.title}
        </BoardText>
        {page && pages.length > 1 && (
          <>
            <BoardText quiet tabular>
              {t("live.board.page", { page: index + 1, total: pages.length })}
            </BoardText>
            <IconButton
              repeatable
              icon={held ? Play : Pause}
              tone="neutral"
              label={t(held ? "live.board.resume" : "live.board.hold")}
              onPress={toggleHeld}
            />
            <IconButton
              icon={ChevronRight}
              tone="neutral"
              label={t("live.board.next")}
              onPress={next}
            />
          </>
        )}
      </Row>
      <Column flex onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        {!content.round && (
          <EmptyState
            icon={Hourglass}
            title={t("live.empty.noRoundsTitle")}
            message={t("live.empty.noRoundsMessage")}
          />
        )}
        <Row align="flex-start" style={{ gap }}>
          {page?.columns.map((rows, column) => (
            <Group key={column} style={styles.fill}>
              {rows.map((row) => (
                <RowFrame
                  key={row.key}
                  style={[styles.row, { height: page.rowHeight * scale, paddingRight: gap }]}
                >
                  {row}
                </RowFrame>
              ))}
            </Group>
          ))}
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { minHeight: size.touch },
  row: { flexDirection: "row", alignItems: "center", gap: space.small },
});

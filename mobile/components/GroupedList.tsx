import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, type Ref, useContext } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { ListCell } from "./ListCell";
import { SectionTitle } from "./SectionTitle";
import { Column } from "./Stack";
import { ScreenMargins } from "./screenMargins";
import { space } from "./theme";
import { useRefreshControl } from "./useRefreshControl";

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (
    item: Item,
    position: { first: boolean; last: boolean },
    index: number,
  ) => ReactElement;
  /** Neighbours with the same title form one group under that title. */
  sectionOf?: (item: Item) => string;
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
  onScroll?: (offset: number) => void;
  onRowsInView?: (indexes: number[]) => void;
  ref?: Ref<FlashListRef<Item>>;
  style?: StyleProp<ViewStyle>;
}

/** As on phones. The web's default is twice that, and news redraws rows that are out of sight too. */
const DRAWN_AHEAD = 250;
// Rows that arrive at the top must show, not push the list down out of sight.
const keepOffset = { disabled: true };
const mostlyInView = { itemVisiblePercentThreshold: 60, minimumViewTime: 0 };

export function GroupedList<Item>({
  items,
  keyOf,
  renderItem,
  sectionOf,
  header,
  empty,
  footer,
  onRefresh,
  onEndReached,
  onScroll,
  onRowsInView,
  ref,
  style,
}: Props<Item>) {
  const { side, bottom } = useContext(ScreenMargins);
  const refreshControl = useRefreshControl(onRefresh);

  const renderRow = ({ item, index }: { item: Item; index: number }) => {
    const section = sectionOf?.(item);
    const endsAt = (neighbour?: Item) =>
      neighbour === undefined || sectionOf?.(neighbour) !== section;
    const first = endsAt(items[index - 1]);
    return (
      <>
        {first && !!section && (
          <SectionTitle title={section} style={[styles.section, index > 0 && styles.below]} />
        )}
        {renderItem(item, { first, last: endsAt(items[index + 1]) }, index)}
      </>
    );
  };

  return (
    <View style={[styles.list, { marginHorizontal: -side }, style]}>
      <FlashList<Item>
        ref={ref}
        tabIndex={0}
        drawDistance={DRAWN_AHEAD}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        ListHeaderComponent={
          header ? (
            <Column gap="medium" style={styles.header}>
              {header}
            </Column>
          ) : null
        }
        ListEmptyComponent={<>{empty}</>}
        ListFooterComponent={
          footer ? (
            <Column gap="medium" style={styles.below}>
              {footer}
            </Column>
          ) : null
        }
        contentContainerStyle={{ paddingHorizontal: side, paddingBottom: bottom }}
        maintainVisibleContentPosition={keepOffset}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={onEndReached}
        onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
        viewabilityConfig={mostlyInView}
        onViewableItemsChanged={
          onRowsInView &&
          (({ viewableItems }) => onRowsInView(viewableItems.flatMap(({ index }) => index ?? [])))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingBottom: space.medium },
  section: { paddingBottom: space.small },
  below: { paddingTop: space.large },
});

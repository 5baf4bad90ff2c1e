import { useEffect, useLayoutEffect, useState } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { ToastBannerPresenter } from "react-native-toast-banner";
import { type SheetPanelProps, useSheetLayout } from "./sheetLayout";
import { radius, useTheme } from "./theme";
import { useIsTopLayer } from "./useIsTopLayer";

/** In a browser the page's own layout sizes and scrolls the sheet, and CSS slides it in. */
export function SheetPanel({ visible, ...props }: SheetPanelProps) {
  return visible && <OpenPanel {...props} />;
}

/** The modal's own way would scroll a list to wherever the tapped row has moved meanwhile. */
function useFocusReturn() {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useLayoutEffect(() => opener?.blur(), [opener]);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
}

function OpenPanel({ onClose, label, tall, header, children }: Omit<SheetPanelProps, "visible">) {
  const { scheme, colors } = useTheme();
  const { floats, side, maxHeight, content } = useSheetLayout();
  const onTop = useIsTopLayer();
  useFocusReturn();
  return (
    <Modal transparent aria-label={label} aria-hidden={!onTop} onRequestClose={onClose}>
      <View style={[styles.stage, floats && styles.centred]}>
        {/* Not a Pressable, which would take the focus that belongs in the sheet. */}
        <View
          {...{ onClick: onClose }}
          style={[StyleSheet.absoluteFill, styles.fade, { backgroundColor: colors.backdrop }]}
        />
        <View
          style={[
            styles.panel,
            floats ? styles.card : styles.docked,
            scheme === "dark" && styles.edged,
            {
              maxHeight,
              marginHorizontal: side,
              backgroundColor: colors.page,
              borderColor: colors.surface,
            },
            tall && { height: maxHeight },
          ]}
        >
          {header}
          <ScrollView tabIndex={0} contentContainerStyle={content}>
            {children}
          </ScrollView>
        </View>
      </View>
      {onTop && <ToastBannerPresenter />}
    </Modal>
  );
}

const enterFrom = (start: object): object => ({
  animationKeyframes: [{ from: start }],
  animationDuration: "180ms",
  animationTimingFunction: "ease-out",
});

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "flex-end" },
  centred: { justifyContent: "center" },
  fade: enterFrom({ opacity: 0 }),
  panel: { overflow: "hidden", ...enterFrom({ transform: "translateY(48px)" }) },
  docked: { borderTopLeftRadius: radius.large, borderTopRightRadius: radius.large },
  card: { borderRadius: radius.large },
  edged: { borderTopWidth: 1 },
});

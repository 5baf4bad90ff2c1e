import BottomSheet, {
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastBannerPresenter } from "react-native-toast-banner";
import { Overlay } from "./Overlay";
import { oncePerDoubleTap } from "./doubleTap";
import { type SheetPanelProps, SheetPosition, useSheetLayout } from "./sheetLayout";
import { radius, useTheme } from "./theme";
import { useIsTopLayer } from "./useIsTopLayer";

const slide = { duration: 220 };

/** Only dims. A tap goes through it, and asks the owner to close before anything moves. */
function Backdrop({ animatedIndex, style }: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.value + 1) }));
  return (
    <Animated.View
      style={[style, { backgroundColor: colors.backdrop, pointerEvents: "none" }, fade]}
    />
  );
}

export function SheetPanel(props: SheetPanelProps) {
  // While it slides away, a sheet keeps showing what it held. Each opening starts afresh.
  const [shown, setShown] = useState<SheetPanelProps>();
  const [opening, setOpening] = useState({ count: 0, visible: false });
  if (props.visible && shown !== props) setShown(props);
  if (props.visible !== opening.visible) {
    setOpening({ count: opening.count + Number(props.visible), visible: props.visible });
  }
  return (
    shown && <OpenPanel key={opening.count} {...shown} visible={props.visible} onGone={setShown} />
  );
}

function OpenPanel({
  visible,
  onClose,
  onGone,
  label,
  tall,
  header,
  children,
}: SheetPanelProps & { onGone: (nothing: undefined) => void }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { floats, lift, side, maxHeight, content } = useSheetLayout();
  const onTop = useIsTopLayer(visible);
  const sheet = useRef<BottomSheet>(null);
  const [swipes, setSwipes] = useState(0);
  const [position, setPosition] = useState<"rising" | "up">("rising");

  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (visible) {
      // Swiped away, but the owner kept it, perhaps to ask about unsaved text.
      if (swipes > 0) sheet.current?.expand();
      return;
    }
    // A sheet that is already down, or not yet up, never reports that it closed.
    const timer = setTimeout(() => onGone(undefined), swipes > 0 ? 0 : slide.duration);
    sheet.current?.close();
    return () => clearTimeout(timer);
  }, [visible, swipes, onGone]);

  const closed = () => {
    if (!visible) return onGone(undefined);
    setSwipes(swipes + 1);
    onClose();
  };

  return (
    <Overlay onRequestClose={onClose}>
      <View
        aria-label={label}
        aria-hidden={!onTop}
        onAccessibilityEscape={onClose}
        // On its way out, it takes the second half of a double tap and does nothing with it.
        pointerEvents={visible ? "auto" : "box-only"}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          accessible={false}
          onPress={oncePerDoubleTap(onClose)}
          style={StyleSheet.absoluteFill}
        />
        <BottomSheet
          ref={sheet}
          accessible={false}
          enablePanDownToClose
          enableDynamicSizing={!tall}
          snapPoints={tall ? [maxHeight] : undefined}
          maxDynamicContentSize={maxHeight}
          detached={floats}
          topInset={top}
          bottomInset={lift}
          keyboardBlurBehavior="restore"
          animationConfigs={slide}
          handleComponent={null}
          backdropComponent={Backdrop}
          backgroundStyle={{ backgroundColor: colors.page, borderRadius: radius.large }}
          containerStyle={{ marginHorizontal: side }}
          onChange={(index) => index >= 0 && setPosition("up")}
          onClose={closed}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {header}
            <View style={content}>
              <SheetPosition value={position}>{children}</SheetPosition>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        {onTop && <ToastBannerPresenter />}
      </View>
    </Overlay>
  );
}

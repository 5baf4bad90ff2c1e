import {
  type ReactNode,
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useRef,
} from "react";
import { AccessibilityInfo } from "react-native";
import {
  ToastBannerPresenter,
  ToastBannerProvider,
  Transition,
  useToastBannerToggler,
} from "react-native-toast-banner";
import { type Announcement, Banner } from "./Banner";
import { useTheme } from "./theme";
import { useIsAnySheetOpen } from "./useIsTopLayer";

const Announce = createContext<(announcement: Announcement) => void>(() => {});

/** Gives a function that slides a banner in from the top. The function never changes. */
export const useAnnounce = () => useContext(Announce);

export function BannerProvider({ children }: { children: ReactNode }) {
  return (
    <ToastBannerProvider>
      <Announcer>{children}</Announcer>
    </ToastBannerProvider>
  );
}

// The library's hook changes with every banner, which would redraw every screen that used it.
function Announcer({ children }: { children: ReactNode }) {
  const current = { ...useToastBannerToggler(), tones: useTheme().tones };
  const covered = useIsAnySheetOpen();
  const latest = useRef(current);
  useLayoutEffect(() => {
    latest.current = current;
  });

  const announce = useCallback(({ tone = "accent", message, action, onPress }: Announcement) => {
    const { showBanner, hideBanner, tones } = latest.current;
    const actThenHide = action && {
      title: action.title,
      onPress: () => {
        hideBanner();
        action.onPress();
      },
    };
    showBanner({
      contentView: <Banner tone={tone} message={message} action={actThenHide} />,
      backgroundColor: tones[tone].text,
      duration: action || onPress || tone === "bad" ? 7000 : 3000,
      transitions: [Transition.MoveLinear],
      onPress,
    });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <Announce value={announce}>
      {children}
      {!covered && <ToastBannerPresenter />}
    </Announce>
  );
}

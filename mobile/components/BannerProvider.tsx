import {
  type ReactNode,
  createContext,
  useCallback,
  useContext,
  useEffect,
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

  const expiry = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(expiry.current), []);

  const announce = useCallback(({ tone = "accent", message, action, onPress }: Announcement) => {
    const { showBanner, hideBanner, tones } = latest.current;
    const actThenHide = action && {
      title: action.title,
      onPress: () => {
        hideBanner();
        action.onPress();
      },
    };
    const duration = action || onPress || tone === "bad" ? 7000 : 3000;
    // The library's own clock starts again whenever a sheet opens or closes under the banner.
    clearTimeout(expiry.current);
    expiry.current = setTimeout(hideBanner, duration);
    showBanner({
      contentView: (
        <Banner
          tone={tone}
          message={message}
          action={actThenHide}
          onDismiss={onPress && hideBanner}
        />
      ),
      backgroundColor: tones[tone].text,
      duration,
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

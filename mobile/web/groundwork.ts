// What runs while the screens download.
import { prefetchFirstScreen } from "../models/firstScreen";

/** Resolves when the first screen's replies are there. */
export function layGroundwork() {
  const replies = prefetchFirstScreen(location);
  // The first call leaves before this, and is answered meanwhile.
  setTimeout(() => {
    require("../models/DataProvider");
    // Brings in the basic views, whose style rules are slow to set up.
    require("react-native-web/dist/exports/Animated");
  });
  return replies;
}

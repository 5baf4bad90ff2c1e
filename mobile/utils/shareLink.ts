import { Platform, Share } from "react-native";

/** Laptop browsers and pages on plain http have no share sheet. */
export const canShareLinks = () => Platform.OS !== "web" || "share" in navigator;

/** Closing the share sheet without choosing counts as an error in browsers, and is none. */
export const shareLink = (title: string, url: string) =>
  Share.share({ title, message: `${title}\n${url}` }).catch(() => {});

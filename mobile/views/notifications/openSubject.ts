import { router } from "expo-router";
import { inAppPath } from "../../utils/inAppPath";

export const openSubject = (path: unknown) => router.navigate(inAppPath(path));

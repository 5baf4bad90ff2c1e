import { screen } from "@testing-library/react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import type { ReactTestInstance } from "react-test-renderer";

const ancestorsOf = ({ parent }: ReactTestInstance): ReactTestInstance[] =>
  parent ? [parent, ...ancestorsOf(parent)] : [];

const isInside = (node: ReactTestInstance, type: unknown) =>
  ancestorsOf(node).some((ancestor) => ancestor.type === type);

/** Throws on what a phone refuses, and the libraries let pass under Jest. */
export function checkNativeRules() {
  for (const node of screen.UNSAFE_root.findAll(() => true)) {
    if (node.type === GestureDetector && !isInside(node, GestureHandlerRootView)) {
      throw new Error("A GestureDetector has no GestureHandlerRootView above it.");
    }
    const loose = node.children.find((child) => typeof child === "string" && child !== "");
    if (loose && String(node.type) !== "Text" && !isInside(node, "Text")) {
      throw new Error(`The text "${loose}" is outside any Text.`);
    }
  }
}

import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { EmptyState, space } from "../../components";

/** Short enough that the field under it stays above a small phone's keyboard. */
export function StepIntro(props: ComponentProps<typeof EmptyState>) {
  return <EmptyState {...props} style={styles.intro} />;
}

const styles = StyleSheet.create({
  intro: { paddingTop: space.small, paddingBottom: space.small },
});

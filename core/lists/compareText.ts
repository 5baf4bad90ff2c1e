import { diffArrays } from "diff";
import { canonicalLines } from "./canonical";

export type ListTextLine = { kind: "same" | "added" | "removed"; text: string };

/** More changed lines than two unrelated real lists have; the cost grows with its square. */
const MAX_CHANGED_LINES = 800;

const marked = (kind: ListTextLine["kind"], lines: string[]) =>
  lines.map((text): ListTextLine => ({ kind, text }));

/** Every line of both texts, in reading order. Texts too far apart are shown as replaced whole. */
export function compareListText(before: string, after: string): ListTextLine[] {
  const earlier = canonicalLines(before);
  const later = canonicalLines(after);
  const runs = diffArrays(earlier, later, { maxEditLength: MAX_CHANGED_LINES });
  if (!runs) return [...marked("removed", earlier), ...marked("added", later)];
  return runs.flatMap((run) =>
    marked(run.added ? "added" : run.removed ? "removed" : "same", run.value),
  );
}

import { useState } from "react";
import { FadingTint } from "./FadingTint";
import { type Tone, useTheme } from "./theme";

interface Props {
  /** What is shown. A recycled row that is given another subject has not changed. */
  subject: string;
  version: number;
  tone: Tone;
}

/** Tints the surface behind its later siblings whenever the subject's version grows. */
export function ChangeHighlight({ subject, version, tone }: Props) {
  const { tones } = useTheme();
  const [first, setFirst] = useState({ subject, version });
  if (first.subject !== subject) setFirst({ subject, version });
  const changed = first.subject === subject && version > first.version;
  return changed ? <FadingTint key={version} color={tones[tone].tint} /> : null;
}

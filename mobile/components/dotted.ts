/** The facts that are known, on one line. */
export const dotted = (...facts: (string | null | undefined | false)[]) =>
  facts.filter(Boolean).join(" · ");

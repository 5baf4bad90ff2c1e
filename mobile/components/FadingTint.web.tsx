const fadeOut = [{ opacity: 1 }, { opacity: 1, offset: 0.6 }, { opacity: 0 }];

function play(element: HTMLDivElement | null) {
  const reduced = matchMedia("(prefers-reduced-motion: reduce)").matches;
  element?.animate(fadeOut, { duration: 2000, easing: reduced ? "step-end" : "linear" });
}

/** The browser runs this fade by itself, so a busy page costs it no frames. */
export function FadingTint({ color }: { color: string }) {
  return (
    <div ref={play} style={{ position: "absolute", inset: 0, opacity: 0, background: color }} />
  );
}

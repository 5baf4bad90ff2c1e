let cover: HTMLElement | undefined;

/**
 * Lays a clear disc over a spot just tapped. It keeps a second tap off the browser's own controls
 * too, and shows a script that the spot takes no tap yet: Playwright waits until it has gone.
 */
export function coverSpot(
  { x, y }: { x: number; y: number },
  { ms, reach }: { ms: number; reach: number },
) {
  cover?.remove();
  const disc = (cover = document.createElement("div"));
  disc.dataset.doubleTapGuard = "";
  // A point wider than the reach, so that rounding leaves no rim where a tap is dropped unseen.
  const radius = reach + 1;
  Object.assign(disc.style, {
    position: "fixed",
    zIndex: 2 ** 31 - 1,
    left: `${x - scrollX - radius}px`,
    top: `${y - scrollY - radius}px`,
    width: `${2 * radius}px`,
    height: `${2 * radius}px`,
    borderRadius: "50%",
    cursor: "pointer",
    touchAction: "manipulation",
  });
  // The focus stays where the first tap put it.
  disc.onmousedown = (event) => event.preventDefault();
  disc.onwheel = () => disc.remove();
  document.body.append(disc);
  // An animation starts with the next frame, so a slow first tap doesn't use up the time.
  disc.animate(null, ms).onfinish = () => disc.remove();
}

import { DRAG_DELAY_MS } from "@/components/watchlist/WatchlistRow";

/**
 * On a phone, a long press claims the touch, and the list under it stops scrolling.
 * A browser starts scrolling anyway and cancels the drag, unless the touch's first move is prevented.
 */
export function preventScrollAfterLongPress(): void {
  let touchStartTime = 0;
  let isLongPress: boolean | undefined;
  document.addEventListener("touchstart", (event) => {
    touchStartTime = event.timeStamp;
    isLongPress = undefined;
  });
  document.addEventListener(
    "touchmove",
    (event) => {
      isLongPress ??= event.timeStamp - touchStartTime >= DRAG_DELAY_MS;
      if (isLongPress && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}

/**
 * On a phone, `onLayout` also reports a move. In a browser it reports only a resize, so the watchlist would drag with
 * the row offsets from before its summary changed height. An invisible change of width makes every row report again.
 */
export function remeasureWatchlistOnTouch(): void {
  document.addEventListener("pointerdown", ({ target }) => {
    const list = target instanceof Element ? target.closest<HTMLElement>('[data-testid="watchlist"]') : null;
    if (list) list.style.paddingRight = list.style.paddingRight === "" ? "0.05px" : "";
  });
}

/**
 * On a phone, a covered screen keeps its layout. In a browser the router gives it `display: none`,
 * where FlashList measures every row as zero high and renders thousands of them.
 */
export function keepLayoutOfCoveredScreens(): void {
  const style = document.createElement("style");
  style.textContent = `
    #root div[style*="display: none"] { display: flex !important; opacity: 0; }
    #root div[style*="display: none"], #root div[style*="display: none"] * { visibility: hidden !important; }`;
  document.head.append(style);
}

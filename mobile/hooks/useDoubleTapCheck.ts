import { useRef } from "react";

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Returns a function to call on each press. It is true for the second press of a double tap on the same `target`. */
export function useDoubleTapCheck(): (target?: string) => boolean {
  const lastPress = useRef<{ target: string | undefined; time: number }>(null);
  return (target) => {
    const time = Date.now();
    const { current: previous } = lastPress;
    if (previous && previous.target === target && time - previous.time < DOUBLE_TAP_INTERVAL_MS) return true;
    lastPress.current = { target, time };
    return false;
  };
}

import { useRef } from "react";

/** Returns a function that starts `task` unless an earlier one is still running, so that a double tap acts once. */
export function useExclusiveTask(): (task: () => Promise<void>) => void {
  const isRunning = useRef(false);
  return (task) => {
    if (isRunning.current) return;
    isRunning.current = true;
    void task().finally(() => {
      isRunning.current = false;
    });
  };
}

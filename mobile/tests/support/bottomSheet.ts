import { useImperativeHandle, useState } from "react";

/** Records each exit animation. On Android only the `close` method starts one. */
export const animateSheetExit = jest.fn();

export function BottomSheet({ ref, index = 0, onClose, children }) {
  const [isClosed, setIsClosed] = useState(false);
  useImperativeHandle(ref, () => ({
    close() {
      animateSheetExit();
      setIsClosed(true);
      onClose();
    },
  }));
  return index === 0 && !isClosed && children;
}

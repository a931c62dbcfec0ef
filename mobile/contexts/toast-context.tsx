import { createContext, type PropsWithChildren, type ReactElement, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { Toast, type ToastContent } from "@/components/Toast";

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 8000;

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

/**
 * Consecutive toasts with an action form a stack: running the top one's action shows the one before, so that each of
 * several removals can be undone. A timeout or a toast without an action clears the stack.
 */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [stack, setStack] = useState<ToastContent[]>([]);
  const content = stack.at(-1);

  function showToast(toast: ToastContent): void {
    setStack((earlier) => (toast.action ? [...earlier.filter(({ action }) => action), toast] : [toast]));
  }

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(() => setStack([]), content.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={showToast}>
      {children}
      {content && <Toast {...content} onDismiss={() => setStack(stack.slice(0, -1))} />}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useShowToast was called outside ToastProvider");
  return showToast;
}

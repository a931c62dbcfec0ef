import { createContext, type PropsWithChildren, type ReactElement, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { Toast, type ToastContent } from "@/components/Toast";

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 8000;

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(() => setContent(null), content.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={setContent}>
      {children}
      {content && <Toast {...content} onDismiss={() => setContent(null)} />}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useShowToast was called outside ToastProvider");
  return showToast;
}

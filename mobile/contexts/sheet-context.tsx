import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  use,
  useMemo,
  useState,
} from "react";
import { Keyboard } from "react-native";
import { Sheet } from "@/components/Sheet";

interface SheetControls {
  /** `content` is rendered as given, so it must hold its own state. */
  openSheet: (title: string, content: ReactNode) => void;
  closeSheet: () => void;
}

interface SheetState {
  id: number;
  title: string;
  content: ReactNode;
  isOpen: boolean;
}

const SheetContext = createContext<SheetControls | null>(null);

/** Hosts the app's one bottom sheet. A closed sheet stays mounted, so that its exit animation can finish. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const controls = useMemo(
    (): SheetControls => ({
      openSheet: (title, content) => {
        Keyboard.dismiss();
        setSheet((previous) => ({ id: (previous?.id ?? 0) + 1, title, content, isOpen: true }));
      },
      closeSheet: () => setSheet((current) => current && { ...current, isOpen: false }),
    }),
    [],
  );

  return (
    <SheetContext value={controls}>
      {children}
      {sheet && (
        <Sheet key={sheet.id} title={sheet.title} isOpen={sheet.isOpen} onClose={controls.closeSheet}>
          {sheet.content}
        </Sheet>
      )}
    </SheetContext>
  );
}

export function useSheet(): SheetControls {
  const controls = use(SheetContext);
  if (!controls) throw new Error("useSheet was called outside SheetProvider");
  return controls;
}

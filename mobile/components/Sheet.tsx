import { BottomSheet, type BottomSheetMethods } from "@expo/ui/community/bottom-sheet";
import { type PropsWithChildren, type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { layout, SCREEN_MARGIN } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

const MAX_CONTENT_HEIGHT_RATIO = 0.7;

interface SheetProps extends PropsWithChildren {
  title: string;
  /** True at mount. A closed sheet does not open again. */
  isOpen: boolean;
  onClose: () => void;
}

/** The platform's own bottom sheet, which handles the keyboard, the safe area and Android's back button. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetMethods>(null);
  // On Android, `close` animates the sheet out, whereas an `index` of -1 removes it at once.
  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      onClose={onClose}
      enablePanDownToClose
      backgroundStyle={{ backgroundColor: colors.background }}
    >
      <View aria-hidden={!isOpen} style={!isOpen && styles.closing}>
        <View style={[layout.spreadRow, styles.header]}>
          <AppText role="heading" variant="section" style={layout.shrink}>
            {title}
          </AppText>
          <IconButton icon="close" label={t("common.close")} color="secondaryText" onPress={onClose} />
        </View>
        <ScrollView
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: height * MAX_CONTENT_HEIGHT_RATIO }}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: "none" },
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: 8 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});

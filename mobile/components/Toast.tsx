import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, RADIUS, SCREEN_MARGIN } from "@/constants/layout";
import { useColors } from "@/contexts/theme-context";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 84;

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Toast({ message, action, onDismiss }: ToastContent & { onDismiss: () => void }): ReactElement {
  const colors = useColors();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <KeyboardStickyView offset={{ opened: bottom - SCREEN_MARGIN }} style={[styles.position, { bottom }]}>
      <View style={[layout.row, styles.toast, { backgroundColor: colors.text }]}>
        <AppText color="background" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={runAction}>
            <AppText variant="row" color="background">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  position: { position: "absolute", left: SCREEN_MARGIN, right: SCREEN_MARGIN },
  toast: { paddingHorizontal: 16, borderRadius: RADIUS.button },
  message: { flex: 1, paddingVertical: 14 },
});

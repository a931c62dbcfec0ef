import type { PropsWithChildren, ReactElement, Ref } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { SCREEN_MARGIN } from "@/constants/layout";
import { SyncRefreshControl } from "./SyncRefreshControl";

/** Keeps a focused field's error line and the buttons after it above the keyboard. */
const KEYBOARD_CLEARANCE = 170;

export function ScrollContent({
  children,
  ref,
}: PropsWithChildren<{ ref?: Ref<KeyboardAwareScrollViewRef> }>): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});

import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { ScreenBuilder } from "@/components/screener/builder/ScreenBuilder";
import { SavedScreenList } from "@/components/screener/saved/SavedScreenList";
import { ScrollContent } from "@/components/ScrollContent";
import { TabScreen } from "@/components/TabScreen";
import { useScreenEditor } from "@/hooks/useScreenEditor";
import type { SavedScreen } from "@/services/savedScreens";

export default function ScreenerScreen(): ReactElement {
  const { t } = useTranslation();
  const editor = useScreenEditor();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const savedListHeight = useRef(0);

  function editScreen(screen: SavedScreen): void {
    editor.startEditing(screen);
    scrollRef.current?.scrollTo({ y: savedListHeight.current, animated: false });
  }

  return (
    <TabScreen title={t("tabs.screener")}>
      <ScrollContent ref={scrollRef}>
        <View onLayout={({ nativeEvent }) => (savedListHeight.current = nativeEvent.layout.height)}>
          <SavedScreenList onEdit={editScreen} />
        </View>
        <ScreenBuilder editor={editor} />
      </ScrollContent>
    </TabScreen>
  );
}

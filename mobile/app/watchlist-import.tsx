import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { StackScreen } from "@/components/StackScreen";
import { ImportAction } from "@/components/watchlist/ImportAction";
import { ImportInput } from "@/components/watchlist/ImportInput";
import { ImportPreviewList } from "@/components/watchlist/ImportPreviewList";
import { layout } from "@/constants/layout";
import { useImportPreview } from "@/hooks/useImportPreview";
import { useWatchGroup } from "@/hooks/useWatchlist";

export default function WatchlistImportScreen(): ReactElement {
  const { t } = useTranslation();
  const group = useWatchGroup(useLocalSearchParams<{ groupId?: string }>().groupId);
  const [text, setText] = useState("");
  const { preview, selectStock } = useImportPreview(useDeferredValue(text), group?.id);

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <StackScreen
        title={group ? t("stockImport.groupTitle", { name: group.name }) : t("stockImport.title")}
        actions={
          preview &&
          text !== "" && <ImportAction preview={preview} group={group} onAdded={() => router.dismissTo("/watchlist")} />
        }
      >
        <ImportPreviewList preview={preview} header={<ImportInput onChangeText={setText} />} onSelect={selectStock} />
      </StackScreen>
    </KeyboardAvoidingView>
  );
}

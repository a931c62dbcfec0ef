import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ScrollContent } from "@/components/ScrollContent";
import { StackScreen } from "@/components/StackScreen";
import { StockDetailLoader } from "@/components/stock/StockDetailLoader";
import { layout } from "@/constants/layout";
import { useShowToast } from "@/contexts/toast-context";
import { buildAiPrompt } from "@/utils/aiPrompt";

function PromptPreview({ prompt }: { prompt: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showFailure = (): void => showToast({ message: t("askAi.failed") });
  const showCopyResult = (isCopied: boolean): void =>
    isCopied ? showToast({ message: t("askAi.copied") }) : showFailure();
  const copyPrompt = (): void => void setStringAsync(prompt).then(showCopyResult, showFailure);
  // expo-sharing accepts only files.
  const sharePrompt = (): void => void Share.share({ message: prompt }).catch(showFailure);

  const actions = (
    <>
      <Button variant="outlined" icon="copy-outline" label={t("askAi.copy")} onPress={copyPrompt} style={layout.fill} />
      <Button icon="share-outline" label={t("askAi.share")} onPress={sharePrompt} style={layout.fill} />
    </>
  );
  return (
    <StackScreen title={t("askAi.title")} actions={actions}>
      <ScrollContent>
        <AppText color="secondaryText">{t("askAi.hint")}</AppText>
        <Card>
          <AppText selectable>{prompt}</AppText>
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}

export default function AskAiScreen(): ReactElement {
  const { t } = useTranslation();
  return <StockDetailLoader>{(detail) => <PromptPreview prompt={buildAiPrompt(t, detail)} />}</StockDetailLoader>;
}

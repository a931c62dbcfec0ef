import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { Button } from "@/components/Button";
import { layout } from "@/constants/layout";
import { useShowToast } from "@/contexts/toast-context";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";

/** Copy and Share. Both are disabled while `prompt` is empty. */
export function PromptActions({ prompt }: { prompt: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const runExclusively = useExclusiveTask();
  const showFailure = (): void => showToast({ message: t("askAi.failed") });
  const showCopyResult = (isCopied: boolean): void =>
    isCopied ? showToast({ message: t("askAi.copied") }) : showFailure();
  const copyPrompt = (): void => void setStringAsync(prompt).then(showCopyResult, showFailure);
  // expo-sharing accepts only files.
  const sharePrompt = (): void =>
    runExclusively(async () => {
      await Share.share({ message: prompt }).catch(showFailure);
    });
  const buttonProps = { isDisabled: prompt === "", style: layout.fill };
  return (
    <>
      <Button variant="outlined" icon="copy-outline" label={t("askAi.copy")} onPress={copyPrompt} {...buttonProps} />
      <Button icon="share-outline" label={t("askAi.share")} onPress={sharePrompt} {...buttonProps} />
    </>
  );
}

import { MAX_WATCHLIST_SIZE } from "@lotwise/core";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConfirmPrompt } from "@/components/ConfirmPrompt";
import { layout } from "@/constants/layout";
import { useSheet } from "@/contexts/sheet-context";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { useWatchlistActions } from "@/hooks/useWatchlist";
import type { WatchGroup } from "@/services/watchlist";
import type { ImportPreview } from "@/utils/stockImport/importPreview";

interface ImportActionProps {
  preview: ImportPreview;
  group: WatchGroup | undefined;
  onAdded: () => void;
}

/** Adds the selected stocks, and asks before the user leaves without adding them. */
export function ImportAction({
  preview: { selectedStocks, fittingStocks },
  group,
  onAdded,
}: ImportActionProps): ReactElement {
  const { t } = useTranslation();
  const { addStocks } = useWatchlistActions(group);
  const { openSheet } = useSheet();
  const navigation = useNavigation();
  const runExclusively = useExclusiveTask();
  const excessCount = selectedStocks.length - fittingStocks.length;

  usePreventRemove(fittingStocks.length > 0, ({ data }) => {
    const label = t("stockImport.discard");
    const leaveScreen = (): void => navigation.dispatch(data.action);
    openSheet(
      label,
      <ConfirmPrompt message={t("stockImport.discardMessage")} confirmLabel={label} onConfirm={leaveScreen} />,
    );
  });

  async function addFittingStocks(): Promise<void> {
    if (await addStocks(fittingStocks)) onAdded();
  }

  return (
    <View style={[layout.fill, layout.stack]}>
      {excessCount > 0 && (
        <Banner icon="warning-outline" message={t("stockImport.overLimit", { max: MAX_WATCHLIST_SIZE, excessCount })} />
      )}
      <Button
        label={t(excessCount > 0 ? "stockImport.addFirst" : "stockImport.add", {
          stocks: t("common.stockCount", { count: fittingStocks.length }),
        })}
        isDisabled={fittingStocks.length === 0}
        onPress={() => runExclusively(addFittingStocks)}
      />
    </View>
  );
}

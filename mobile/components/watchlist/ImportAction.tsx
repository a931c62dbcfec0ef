import { MAX_WATCHLIST_SIZE } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { layout } from "@/constants/layout";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { useWatchlistActions } from "@/hooks/useWatchlist";
import type { WatchGroup } from "@/services/watchlist";
import type { ImportPreview } from "@/utils/stockImport/importPreview";

interface ImportActionProps {
  preview: ImportPreview;
  group: WatchGroup | undefined;
  onAdded: () => void;
}

export function ImportAction({
  preview: { selectedStocks, fittingStocks },
  group,
  onAdded,
}: ImportActionProps): ReactElement {
  const { t } = useTranslation();
  const { addStocks } = useWatchlistActions(group);
  const runExclusively = useExclusiveTask();
  const excessCount = selectedStocks.length - fittingStocks.length;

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

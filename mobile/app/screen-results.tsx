import type { Screen } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { DataList } from "@/components/DataList";
import { NotFound } from "@/components/NotFound";
import { ScreenResultRow } from "@/components/screener/ScreenResultRow";
import { StackScreen } from "@/components/StackScreen";
import { layout } from "@/constants/layout";
import { useCsvExport } from "@/hooks/useCsvExport";
import { useScreenResults } from "@/hooks/useScreenResults";
import { openScreenRoute, useScreenParams } from "@/hooks/useScreenParams";
import { describeCondition, describeScreen } from "@/utils/conditionText";

function ScreenResults({ screen, name }: { screen: Screen; name: string | undefined }): ReactElement {
  const { t, i18n } = useTranslation();
  const exportCsv = useCsvExport("screen");
  const { data, error } = useScreenResults(screen);
  const rows = data?.rows ?? [];
  const conditionLabels = screen.conditions.map((condition) => describeCondition(t, i18n.language, condition));
  const counts = [
    t("common.stockCount", { count: rows.length }),
    t("screener.newCount", { total: rows.filter(({ isNew }) => isNew).length }),
  ];

  const header = (
    <>
      {data && <AppText variant="row">{counts.join(" · ")}</AppText>}
      <AppText variant="caption">{describeScreen(t, i18n.language, screen)}</AppText>
    </>
  );
  const actions = (
    <>
      <Button
        variant="outlined"
        icon="share-outline"
        label={t("csv.export")}
        isDisabled={rows.length === 0}
        onPress={() => exportCsv(rows)}
        style={layout.fill}
      />
      <Button
        icon="analytics-outline"
        label={t("backtest.title")}
        onPress={() => openScreenRoute("/backtest", screen)}
        style={layout.fill}
      />
    </>
  );
  return (
    <StackScreen title={name ?? t("screener.results")} actions={actions}>
      <DataList
        items={data?.rows}
        error={error}
        filter={screen}
        header={header}
        renderItem={({ item }) => <ScreenResultRow row={item} conditionLabels={conditionLabels} />}
      />
    </StackScreen>
  );
}

export default function ScreenResultsScreen(): ReactElement {
  const { screen, name } = useScreenParams();
  return screen ? <ScreenResults screen={screen} name={name} /> : <NotFound />;
}

import { type Screen, sortByValue } from "@lotwise/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DataList } from "@/components/DataList";
import { NotFound } from "@/components/NotFound";
import { EmptyResults } from "@/components/screener/results/EmptyResults";
import { ResultActions } from "@/components/screener/results/ResultActions";
import { ResultColumnTitles, ResultHeader } from "@/components/screener/results/ResultHeader";
import { ResultToolbar } from "@/components/screener/results/ResultToolbar";
import { ScreenResultRow } from "@/components/screener/results/ScreenResultRow";
import { StackScreen } from "@/components/StackScreen";
import { useResultSort } from "@/hooks/useResultSort";
import { useScreenParams } from "@/hooks/useScreenParams";
import { useScreenResults } from "@/hooks/useScreenResults";

function ScreenResults({ screen }: { screen: Screen }): ReactElement {
  const { t } = useTranslation();
  const { id, name, view: initialView } = useScreenParams();
  const [view, setView] = useState(initialView);
  const results = useScreenResults(screen);
  const sort = useResultSort(screen, results.gaps);
  const title = name ?? t("screener.results");
  const rows = sortByValue(results.rowsByView[view] ?? [], sort.selectedKey.getValue, sort.direction);
  const sequence = { title, codes: rows.map(({ code }) => code) };
  const dataDate = results.result?.dataDate ?? "";

  return (
    <StackScreen
      title={title}
      actions={<ResultActions screen={{ ...screen, id }} rows={rows} columns={sort.conditionColumns} />}
    >
      <ResultToolbar results={results} view={view} onSelectView={setView} sort={sort} />
      <DataList
        items={results.result && rows}
        error={results.error}
        filter={[view, sort.selectedKey.id, sort.direction]}
        header={<ResultHeader screen={screen} view={view} gaps={results.gaps} />}
        columnTitles={rows.length > 0 ? <ResultColumnTitles sort={sort} /> : undefined}
        emptyState={<EmptyResults results={results} view={view} />}
        renderItem={({ item }) => (
          <ScreenResultRow row={item} screen={screen} view={view} sort={sort} dataDate={dataDate} sequence={sequence} />
        )}
      />
    </StackScreen>
  );
}

export default function ScreenResultsScreen(): ReactElement {
  const { screen } = useScreenParams();
  return screen ? <ScreenResults screen={screen} /> : <NotFound />;
}

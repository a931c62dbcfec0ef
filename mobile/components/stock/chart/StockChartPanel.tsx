import type { Market, StockChart } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InlineButton } from "@/components/InlineButton";
import { MissingDataNotice } from "@/components/MissingDataNotice";
import { OptionList } from "@/components/OptionList";
import { getPane, SELECTABLE_PANES } from "@/constants/chartPanes";
import { useSheet } from "@/contexts/sheet-context";
import { useChartPreference } from "@/hooks/useChartPreference";
import { AdjustmentNotes } from "./AdjustmentNotes";
import { ChartFrame, type PaneProps, usePaneProps } from "./ChartFrame";
import { EventLegend } from "./EventMarks";
import { PricePane } from "./PricePane";
import { SeriesPane } from "./SeriesPane";

function SelectablePane({ position, ...paneProps }: PaneProps & { position: "upperPane" | "lowerPane" }): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const [preference, changePreference] = useChartPreference();
  const name = preference[position];
  const options = (
    <OptionList
      values={SELECTABLE_PANES}
      selected={name}
      getLabel={(value) => t(`chart.panes.${value}`)}
      onSelect={(value) => changePreference({ [position]: value })}
    />
  );
  const title = (
    <InlineButton
      label={t(`chart.panes.${name}`)}
      aria-label={`${t(`chart.${position}`)}: ${t(`chart.panes.${name}`)}`}
      onPress={() => openSheet(t(`chart.${position}`), options)}
    />
  );
  return <SeriesPane name={name} title={title} {...paneProps} />;
}

/** Candles, volume and the two panes that the user chose. */
export function StockChartPanel({ chart, market }: { chart: StockChart; market: Market }): ReactElement {
  const { t } = useTranslation();
  const [{ upperPane, lowerPane, dayCount }] = useChartPreference();
  const paneProps = usePaneProps(chart);
  const datasets = [upperPane, lowerPane].map((name) => getPane(name).dataset);
  return (
    <AdjustmentNotes days={paneProps.days}>
      <ChartFrame {...paneProps}>
        <PricePane {...paneProps} />
        <SeriesPane name="volume" {...paneProps} />
        <SelectablePane position="upperPane" {...paneProps} />
        <SelectablePane position="lowerPane" {...paneProps} />
      </ChartFrame>
      <EventLegend days={paneProps.days} />
      <MissingDataNotice kinds={datasets} dayCount={dayCount} market={market} effect={t("chart.missingEffect")} />
    </AdjustmentNotes>
  );
}

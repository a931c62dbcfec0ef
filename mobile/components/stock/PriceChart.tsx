import { type DailyQuote, INSTITUTIONS, type StockDetail } from "@lotwise/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, NumberText } from "@/components/AppText";
import { Bars } from "@/components/charts/Bars";
import { Candles } from "@/components/charts/Candles";
import { DayChart } from "@/components/charts/DayChart";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useContentWidth } from "@/hooks/useLayout";
import { formatWithWeekday } from "@/utils/formatDate";
import { formatLots, formatPrice, formatSignedLots, formatSignedPercent } from "@/utils/formatNumber";
import { getSignColor } from "@/utils/signColor";

const CANDLES_HEIGHT = 190;
const BARS_TOP = CANDLES_HEIGHT + 8;
const BARS_HEIGHT = 54;
const VALUE_AXIS_WIDTH = 42;

const BAR_SERIES = ["VOLUME", ...INSTITUTIONS] as const;
type BarSeries = (typeof BAR_SERIES)[number];
const PRICE_FIELDS = ["open", "high", "low", "close"] as const;

function DayReadout({ quote, barText }: { quote: DailyQuote; barText: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible aria-live="polite" testID="chart-readout">
      <View style={styles.readoutLine}>
        <NumberText variant="caption" color="text">
          {formatWithWeekday(t, quote.date)}
        </NumberText>
        <NumberText variant="caption" color={getSignColor(quote.changePct)}>
          {formatSignedPercent(quote.changePct)}
        </NumberText>
        <NumberText variant="caption">{barText}</NumberText>
      </View>
      <View style={styles.readoutLine}>
        {PRICE_FIELDS.map((field) => (
          <NumberText
            key={field}
            variant="caption"
          >{`${t(`stock.readout.${field}`)} ${formatPrice(quote[field])}`}</NumberText>
        ))}
      </View>
    </View>
  );
}

export function PriceChart({ quotes, flows }: Pick<StockDetail, "quotes" | "flows">): ReactElement {
  const { t } = useTranslation();
  const plotWidth = useContentWidth() - VALUE_AXIS_WIDTH;
  const [series, setSeries] = useState<BarSeries>("VOLUME");
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const shownQuote = quotes.find(({ date }) => date === selectedDate) ?? quotes.at(-1);
  const isVolume = series === "VOLUME";

  const getSeriesLabel = (name: BarSeries): string => (name === "VOLUME" ? t("stock.volume") : t(`groups.${name}`));
  const getShares = (quote: DailyQuote): number =>
    isVolume
      ? quote.volume
      : (flows.find(({ date, group }) => date === quote.date && group === series)?.netShares ?? 0);
  const describeBar = (quote: DailyQuote): string =>
    `${getSeriesLabel(series)} ${t("units.lots", { value: (isVolume ? formatLots : formatSignedLots)(getShares(quote)) })}`;
  const bars = quotes.map((quote) => ({
    value: getShares(quote) * (quote.adjustmentRatio ?? 1),
    color: getSignColor(isVolume ? quote.changePct : getShares(quote)),
  }));

  return (
    <View style={styles.chart}>
      {shownQuote && <DayReadout quote={shownQuote} barText={describeBar(shownQuote)} />}
      <DayChart
        label={t("stock.chartLabel")}
        dates={quotes.map(({ date }) => date)}
        plotWidth={plotWidth}
        plotHeight={BARS_TOP + BARS_HEIGHT}
        valueAxisWidth={VALUE_AXIS_WIDTH}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      >
        <Candles quotes={quotes} width={plotWidth} height={CANDLES_HEIGHT} valueAxisWidth={VALUE_AXIS_WIDTH} />
        <Bars bars={bars} width={plotWidth} top={BARS_TOP} height={BARS_HEIGHT} />
      </DayChart>
      <SegmentedControl
        variant="pills"
        values={BAR_SERIES}
        selected={series}
        getLabel={getSeriesLabel}
        onSelect={setSeries}
        style={styles.series}
      />
      {quotes.some(({ adjustmentRatio }) => adjustmentRatio !== 1) && (
        <AppText variant="caption">{t("stock.chartAdjusted")}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  readoutLine: { flexDirection: "row", flexWrap: "wrap", columnGap: 10 },
  series: { justifyContent: "center" },
});

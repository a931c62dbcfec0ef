import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MarketHeroCard } from "@/components/market/MarketHeroCard";
import { RankingList } from "@/components/rankings/RankingList";
import { TradingDayPicker } from "@/components/rankings/TradingDayPicker";
import { TabScreen } from "@/components/TabScreen";
import { useSheet } from "@/contexts/sheet-context";
import { usePastDate } from "@/hooks/usePastDate";
import { usePreference } from "@/hooks/usePreference";
import { rankingFilterSchema } from "@/utils/listFilters";

export default function RankingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const [storedFilter, updateFilter] = usePreference("rankings", rankingFilterSchema);
  const [date, selectDate] = usePastDate();
  const filter = { ...storedFilter, date };
  return (
    <TabScreen
      title={t("tabs.rankings")}
      dataDate={date}
      onPressDate={() =>
        openSheet(t("rankings.dateTitle"), <TradingDayPicker selectedDate={date} onSelect={selectDate} />)
      }
      onShowLatest={date === undefined ? undefined : () => selectDate()}
    >
      <RankingList filter={filter} onChange={updateFilter} header={<MarketHeroCard filter={filter} />} />
    </TabScreen>
  );
}

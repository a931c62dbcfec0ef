import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DividendTimeline } from "@/components/dividends/DividendTimeline";
import { YieldRanking } from "@/components/dividends/YieldRanking";
import { SegmentedControl } from "@/components/SegmentedControl";
import { TabScreen } from "@/components/TabScreen";
import { SCREEN_MARGIN } from "@/constants/layout";
import { usePreference } from "@/hooks/usePreference";
import { DIVIDEND_VIEWS, dividendFilterSchema } from "@/utils/listFilters";

export default function DividendsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, updateFilter] = usePreference("dividends", dividendFilterSchema);
  return (
    <TabScreen title={t("tabs.dividends")}>
      <SegmentedControl
        values={DIVIDEND_VIEWS}
        selected={filter.view}
        getLabel={(view) => t(`dividends.views.${view}`)}
        onSelect={(view) => updateFilter({ view })}
        style={styles.views}
      />
      {filter.view === "yield" && <YieldRanking filter={filter} onChange={updateFilter} />}
      {filter.view === "schedule" && <DividendTimeline filter={filter} onChange={updateFilter} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  views: { marginHorizontal: SCREEN_MARGIN, marginBottom: 4 },
});

import { listKeys } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { ScrollContent } from "@/components/ScrollContent";
import { SectionTabs } from "@/components/SectionTabs";
import { layout } from "@/constants/layout";
import type { StockDetailResult } from "@/services/stockDetails";
import { lacksReport } from "@/utils/stockStatusText";
import { CompanyTab } from "./CompanyTab";
import { DividendsTab } from "./DividendsTab";
import { FlowsTab } from "./FlowsTab";
import { LendingTab } from "./LendingTab";
import { OverviewTab } from "./OverviewTab";
import { StockNotices } from "./StockNotices";

const TABS = {
  overview: OverviewTab,
  flows: FlowsTab,
  lending: LendingTab,
  company: CompanyTab,
  dividends: DividendsTab,
};
export type StockTab = keyof typeof TABS;

/** An ETF's company tab has only holders, so it is left out without a week or a missing report to show. */
function listTabs({ detail, history }: StockDetailResult): StockTab[] {
  const isCompanyTabEmpty =
    detail.stock.securityType === "ETF" && history?.shareholdings.length === 0 && !lacksReport(detail, "shareholdings");
  return listKeys(TABS).filter((tab) => tab !== "company" || !isCompanyTabEmpty);
}

interface StockTabsProps {
  result: StockDetailResult;
  selectedTab: StockTab;
  onSelect: (tab: StockTab) => void;
}

/** Another tab starts at its top. Another stock keeps the scroll position, so that stocks can be compared. */
export function StockTabs({ result, selectedTab, onSelect }: StockTabsProps): ReactElement {
  const { t } = useTranslation();
  const { securityType } = result.detail.stock;
  const tabs = listTabs(result);
  const shownTab = tabs.includes(selectedTab) ? selectedTab : "overview";
  const TabContent = TABS[shownTab];
  const getLabel = (tab: StockTab): string =>
    t(`stock.tabs.${tab === "company" && securityType === "ETF" ? "holders" : tab}`);
  return (
    <>
      <View style={layout.screenMargin}>
        <SectionTabs values={tabs} selected={shownTab} getLabel={getLabel} onSelect={onSelect} />
      </View>
      <ScrollContent key={shownTab}>
        <View style={[layout.stack, styles.content]}>
          <StockNotices {...result} />
          <TabContent {...result} />
          <AppText variant="caption">{`${t("stock.source")}\n${t("common.disclaimer")}`}</AppText>
        </View>
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8 },
});

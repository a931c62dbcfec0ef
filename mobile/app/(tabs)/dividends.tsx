import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DividendTimeline } from "@/components/dividends/DividendTimeline";
import { YieldRanking } from "@/components/dividends/YieldRanking";
import { SegmentedControl } from "@/components/SegmentedControl";
import { TabScreen } from "@/components/TabScreen";
import { SCREEN_MARGIN } from "@/constants/layout";

const VIEWS = ["yield", "schedule"] as const;

export default function DividendsScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>("yield");
  return (
    <TabScreen title={t("tabs.dividends")}>
      <SegmentedControl
        values={VIEWS}
        selected={view}
        getLabel={(name) => t(`dividends.views.${name}`)}
        onSelect={setView}
        style={styles.views}
      />
      {view === "yield" ? <YieldRanking /> : <DividendTimeline />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  views: { marginHorizontal: SCREEN_MARGIN, marginBottom: 6 },
});

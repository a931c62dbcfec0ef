import { type Screen, screenSchema } from "@lotwise/core";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { NumberText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { InlineButton } from "@/components/InlineButton";
import { layout } from "@/constants/layout";
import { useSheet } from "@/contexts/sheet-context";
import { useScreenResults } from "@/hooks/useScreenResults";
import { type ConditionKind, isMetricKind } from "@/utils/conditionKinds";
import { getKindText } from "@/utils/conditionText";
import { DataGapCaption } from "../DataGapNotice";
import { ConditionPicker } from "./ConditionPicker";
import { MetricFields } from "./MetricFields";
import { SentenceFields } from "./SentenceFields";

function MatchCount({ screen }: { screen: Screen }): ReactElement | null {
  const { t } = useTranslation();
  const rows = useScreenResults(screen).rowsByView.all;
  return rows && <NumberText variant="caption">{t("common.stockCount", { count: rows.length })}</NumberText>;
}

function DataGaps({ screen }: { screen: Screen }): ReactElement {
  return <DataGapCaption gaps={useScreenResults(screen).gaps} />;
}

/** The screen's filters with only the condition at `index`. Undefined while that condition is invalid. */
function useSingleConditionScreen(index: number): Screen | undefined {
  const { control } = useFormContext<Screen>();
  const { market, securityType, conditions } = useWatch({ control });
  return screenSchema.safeParse({ logic: "AND", market, securityType, conditions: [conditions?.[index]] }).data;
}

interface ConditionCardProps {
  index: number;
  kind: ConditionKind;
  isOnlyCondition: boolean;
  onChangeKind: (kind: ConditionKind) => void;
  onRemove: () => void;
}

export function ConditionCard({
  index,
  kind,
  isOnlyCondition,
  onChangeKind,
  onRemove,
}: ConditionCardProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const screen = useSingleConditionScreen(index);

  function selectKind(selectedKind: ConditionKind): void {
    if (selectedKind !== kind) onChangeKind(selectedKind);
  }

  return (
    <Card testID="condition-card" style={styles.card}>
      <View style={[layout.spreadRow, styles.titleRow]}>
        <InlineButton
          variant="row"
          label={getKindText(t, kind, "name")}
          onPress={() =>
            openSheet(t("screener.changeCondition"), <ConditionPicker selected={kind} onSelect={selectKind} />)
          }
        />
        {!isOnlyCondition && (
          <View style={styles.titleEnd}>
            {screen && <MatchCount screen={screen} />}
            <IconButton
              icon="close"
              color="secondaryText"
              label={t("screener.removeCondition", { position: index + 1 })}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
      {isMetricKind(kind) ? <MetricFields index={index} metric={kind} /> : <SentenceFields index={index} type={kind} />}
      {screen && <DataGaps screen={screen} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 2, paddingBottom: 10, paddingHorizontal: 13 },
  titleRow: { marginRight: -10, marginBottom: -4 },
  titleEnd: { flexDirection: "row", alignItems: "center" },
});

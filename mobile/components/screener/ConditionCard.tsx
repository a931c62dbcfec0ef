import {
  type ConditionType,
  GROUPS,
  MAX_CONDITION_DAYS,
  MAX_SCORE,
  MIN_CONSECUTIVE_DAYS,
  PERIODS,
} from "@lotwise/core";
import { type ReactElement, useEffect } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ColumnText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { OptionChip } from "@/components/OptionChip";
import { Touchable } from "@/components/Touchable";
import { layout } from "@/constants/layout";
import { useSheet } from "@/contexts/sheet-context";
import type { ScreenFormValues } from "@/utils/screenForm";
import { ConditionTypeList } from "./ConditionTypeList";
import { NumberField, type NumberFieldSpec } from "./NumberField";

const STREAK_FIELD: NumberFieldSpec = { name: "n", min: MIN_CONSECUTIVE_DAYS, max: MAX_CONDITION_DAYS, step: 1 };
const DAY_RANGE = { min: 1, max: MAX_CONDITION_DAYS, step: 1 };

const PARAMETERS: Record<ConditionType, { hasGroup?: true; hasPeriod?: true; numbers?: NumberFieldSpec[] }> = {
  CONSEC_BUY: { hasGroup: true, numbers: [STREAK_FIELD] },
  CONSEC_SELL: { hasGroup: true, numbers: [STREAK_FIELD] },
  N_OF_M_BUY: {
    hasGroup: true,
    numbers: [
      { name: "n", ...DAY_RANGE },
      { name: "m", ...DAY_RANGE },
    ],
  },
  SELL_TO_BUY: { hasGroup: true },
  BUY_TO_SELL: { hasGroup: true },
  FOREIGN_AND_TRUST: {},
  FOREIGN_AND_TRUST_SELL: {},
  ALL_THREE: {},
  CUM_AMOUNT: { hasGroup: true, hasPeriod: true, numbers: [{ name: "amount", min: 1, max: Infinity, step: 50 }] },
  MIN_SCORE: { numbers: [{ name: "score", min: 0, max: MAX_SCORE, step: 5 }] },
};

interface ConditionCardProps {
  index: number;
  canRemove: boolean;
  onRemove: () => void;
}

export function ConditionCard({ index, canRemove, onRemove }: ConditionCardProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { control, trigger } = useFormContext<ScreenFormValues>();
  const { field: type } = useController({ control, name: `conditions.${index}.type` });
  const { field: group } = useController({ control, name: `conditions.${index}.group` });
  const { field: days } = useController({ control, name: `conditions.${index}.days` });
  const { hasGroup, hasPeriod, numbers } = PARAMETERS[type.value];

  // The type decides which fields count and what their limits are.
  useEffect(() => void trigger(), [trigger, type.value]);

  return (
    <Card style={styles.card}>
      <View style={[layout.spreadRow, styles.titleRow]}>
        <Touchable
          onPress={() =>
            openSheet(
              t("screener.conditionTitle"),
              <ConditionTypeList selected={type.value} onSelect={type.onChange} />,
            )
          }
          style={[layout.row, layout.shrink]}
        >
          <ColumnText variant="row" style={layout.shrink}>
            {t(`conditions.names.${type.value}`)}
          </ColumnText>
          <Icon name="chevron-down" size={14} />
        </Touchable>
        <IconButton
          icon="close"
          color="secondaryText"
          label={t("screener.removeCondition", { position: index + 1 })}
          isDisabled={!canRemove}
          onPress={onRemove}
        />
      </View>
      <View style={layout.wrappingRow}>
        {hasGroup && (
          <OptionChip
            title={t("conditions.fields.group")}
            values={GROUPS}
            selected={group.value}
            getLabel={(value) => t(`groups.${value}`)}
            onSelect={group.onChange}
          />
        )}
        {hasPeriod && (
          <OptionChip
            title={t("conditions.fields.days")}
            values={PERIODS}
            selected={days.value}
            getLabel={(value) => t(`periods.${value}`)}
            onSelect={days.onChange}
          />
        )}
        {numbers?.map((spec) => (
          <NumberField key={spec.name} conditionIndex={index} {...spec} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 4, paddingBottom: 8 },
  titleRow: { marginRight: -10 },
});

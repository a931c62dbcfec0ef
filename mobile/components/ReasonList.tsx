import { getFlag, type Reason } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { layout } from "@/constants/layout";
import { describeReason, FLAG_SYMBOLS } from "@/utils/markerText";

/** One reason on a hero card, after the stock's name where the card lists several stocks. */
export function ReasonLine({ reason, stockName }: { reason: Reason; stockName?: string }): ReactElement {
  const { t } = useTranslation();
  const flag = getFlag(reason);
  return (
    <View style={layout.row}>
      <AppText aria-label={t(`flags.${flag}`)}>{FLAG_SYMBOLS[flag]}</AppText>
      <AppText color="heroSecondaryText" style={layout.fill}>
        {stockName !== undefined && <AppText variant="row" color="heroText">{`${stockName}  `}</AppText>}
        {describeReason(t, reason)}
      </AppText>
    </View>
  );
}

export function ReasonList({ reasons }: { reasons: readonly Reason[] }): ReactElement | null {
  if (reasons.length === 0) return null;
  return (
    <Card isHero>
      {reasons.map((reason, index) => (
        <ReasonLine key={index} reason={reason} />
      ))}
    </Card>
  );
}

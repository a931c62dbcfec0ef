import type { StockDetail } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { StatisticGrid } from "@/components/StatisticGrid";
import { LENDING_SECTIONS } from "@/constants/lending";
import { formatDate } from "@/utils/formatDate";
import { formatLendingValueWithUnit } from "@/utils/lendingText";

export function LendingDetail({ lending }: Pick<StockDetail, "lending">): ReactElement {
  const { t } = useTranslation();
  const latest = lending.at(-1);
  return (
    <Section title={t("stock.lending")} note={latest && formatDate(latest.date)}>
      {!latest && <AppText color="secondaryText">{t("stock.noLending")}</AppText>}
      {latest &&
        LENDING_SECTIONS.map(({ name, keys }) => (
          <Card key={name}>
            <AppText variant="label" color="primary">
              {t(`lending.sections.${name}`)}
            </AppText>
            <StatisticGrid
              statistics={keys.map((key) => ({
                label: t(`lending.keys.${key}.name`),
                value: formatLendingValueWithUnit(t, key, latest[key]),
              }))}
            />
          </Card>
        ))}
    </Section>
  );
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotFound } from "@/components/NotFound";
import { RankingList } from "@/components/rankings/RankingList";
import { StackScreen } from "@/components/StackScreen";
import { useFilter } from "@/hooks/useFilter";
import { type RankingFilter, rankingFilterSchema } from "@/utils/listFilters";
import { translateIndustry } from "@/utils/stockText";

export default function IndustryScreen(): ReactElement {
  const { t } = useTranslation();
  const params = rankingFilterSchema.safeParse(useLocalSearchParams()).data;
  const [changes, updateFilter] = useFilter<Partial<RankingFilter>>({});
  if (!params?.industry) return <NotFound />;

  return (
    <StackScreen title={translateIndustry(t, params.industry)} dataDate={params.date}>
      <RankingList filter={{ ...params, ...changes }} onChange={updateFilter} />
    </StackScreen>
  );
}

import { type MarketFilter, MARKETS, SECURITY_TYPES } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FilterProps } from "@/utils/listFilters";
import { OptionChip } from "./OptionChip";

export function MarketChip({ filter, onChange }: FilterProps<MarketFilter>): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionChip
      title={t("markets.title")}
      values={[undefined, ...MARKETS]}
      selected={filter.market}
      isActive={filter.market !== undefined}
      getLabel={(market) => t(`markets.${market ?? "both"}`)}
      onSelect={(market) => onChange({ market })}
    />
  );
}

export function SecurityTypeChip({ filter, onChange }: FilterProps<MarketFilter>): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionChip
      title={t("securityTypes.title")}
      values={[undefined, ...SECURITY_TYPES]}
      selected={filter.securityType}
      isActive={filter.securityType !== undefined}
      getLabel={(securityType) => t(`securityTypes.${securityType ?? "both"}`)}
      onSelect={(securityType) => onChange({ securityType })}
    />
  );
}

export function MarketFilterChips(props: FilterProps<MarketFilter>): ReactElement {
  return (
    <>
      <MarketChip {...props} />
      <SecurityTypeChip {...props} />
    </>
  );
}

import { type MarketFilter, MARKETS, SECURITY_TYPES } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionChip } from "./OptionChip";

interface MarketFilterChipsProps {
  filter: MarketFilter;
  onChange: (changes: MarketFilter) => void;
}

export function MarketFilterChips({ filter, onChange }: MarketFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <OptionChip
        title={t("markets.title")}
        values={[undefined, ...MARKETS]}
        selected={filter.market}
        isActive={filter.market !== undefined}
        getLabel={(market) => t(`markets.${market ?? "both"}`)}
        onSelect={(market) => onChange({ market })}
      />
      <OptionChip
        title={t("securityTypes.title")}
        values={[undefined, ...SECURITY_TYPES]}
        selected={filter.securityType}
        isActive={filter.securityType !== undefined}
        getLabel={(securityType) => t(`securityTypes.${securityType ?? "both"}`)}
        onSelect={(securityType) => onChange({ securityType })}
      />
    </>
  );
}

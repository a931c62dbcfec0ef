import type { ConditionType } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionList } from "@/components/OptionList";
import { CONDITION_SECTIONS } from "@/constants/screener";

interface ConditionTypeListProps {
  selected?: ConditionType;
  onSelect: (type: ConditionType) => void;
}

export function ConditionTypeList(props: ConditionTypeListProps): ReactElement[] {
  const { t } = useTranslation();
  return CONDITION_SECTIONS.map(({ name, types }) => (
    <OptionList
      key={name}
      heading={t(`conditions.sections.${name}`)}
      values={types}
      getLabel={(type) => t(`conditions.names.${type}`)}
      {...props}
    />
  ));
}

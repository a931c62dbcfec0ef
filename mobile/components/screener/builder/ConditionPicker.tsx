import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionList } from "@/components/OptionList";
import { CONDITION_SECTIONS, type ConditionKind } from "@/utils/conditionKinds";
import { getKindText } from "@/utils/conditionText";

interface ConditionPickerProps {
  selected?: ConditionKind;
  onSelect: (kind: ConditionKind) => void;
}

export function ConditionPicker(props: ConditionPickerProps): ReactElement[] {
  const { t } = useTranslation();
  return CONDITION_SECTIONS.map(({ name, kinds }) => (
    <OptionList
      key={name}
      heading={t(`conditions.sections.${name}`)}
      values={kinds}
      getLabel={(kind) => getKindText(t, kind, "name")}
      getDescription={(kind) => getKindText(t, kind, "description")}
      {...props}
    />
  ));
}

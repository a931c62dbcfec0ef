import { type Group, GROUPS, type Period, PERIODS } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl, type SegmentedControlProps } from "./SegmentedControl";

type ControlProps<Value> = Pick<SegmentedControlProps<Value>, "selected" | "onSelect" | "style">;

export function GroupControl(props: ControlProps<Group>): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      values={GROUPS}
      getLabel={(group) => t(`groups.${group === "ALL" ? "allShort" : group}`)}
      {...props}
    />
  );
}

export function PeriodControl(props: ControlProps<Period>): ReactElement {
  const { t } = useTranslation();
  return <SegmentedControl variant="pills" values={PERIODS} getLabel={(period) => t(`periods.${period}`)} {...props} />;
}

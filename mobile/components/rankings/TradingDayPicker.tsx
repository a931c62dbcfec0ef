import { groupBy, listDatedDays, shiftDate } from "@lotwise/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, ColumnText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { layout, RADIUS } from "@/constants/layout";
import { useSheet } from "@/contexts/sheet-context";
import { useColors } from "@/contexts/theme-context";
import { useShownPublication } from "@/hooks/useSync";
import { formatMonthDay, formatWithWeekday, getWeekday } from "@/utils/formatDate";

interface DayCellProps {
  date: string;
  isLatest: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ date, isLatest, isSelected, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={formatWithWeekday(t, date)}
      aria-checked={isSelected}
      accessibilityHint={isLatest ? t("rankings.latest") : undefined}
      onPress={onPress}
      style={[styles.cell, { backgroundColor: isSelected ? colors.primary : colors.controlSurface }]}
    >
      <ColumnText variant="label" color={isSelected ? "onPrimary" : "text"}>
        {formatMonthDay(date)}
      </ColumnText>
      {isLatest && (
        <ColumnText variant="badge" color={isSelected ? "onPrimary" : "primary"}>
          {t("rankings.latest")}
        </ColumnText>
      )}
    </Touchable>
  );
}

interface TradingDayPickerProps {
  /** Undefined for the latest day. */
  selectedDate: string | undefined;
  onSelect: (date: string) => void;
}

/** The content of a sheet: the days that have a ranking, one week per line. Choosing closes the sheet. */
export function TradingDayPicker({ selectedDate, onSelect }: TradingDayPickerProps): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const publication = useShownPublication();
  const dates = listDatedDays(publication);
  const weekdays = [...new Set(dates.map(getWeekday))].sort((left, right) => left - right);
  const datesByWeek = groupBy(dates, (date) => shiftDate(date, -getWeekday(date)));

  function renderDay(date: string): ReactElement {
    return (
      <DayCell
        key={date}
        date={date}
        isLatest={date === publication.dataDate}
        isSelected={date === (selectedDate ?? publication.dataDate)}
        onPress={() => {
          closeSheet();
          onSelect(date);
        }}
      />
    );
  }

  return (
    <View role="radiogroup" style={styles.calendar}>
      <View aria-hidden style={styles.week}>
        {weekdays.map((weekday) => (
          <ColumnText key={weekday} variant="caption" style={styles.weekday}>
            {t("dates.weekdays", { returnObjects: true })[weekday]}
          </ColumnText>
        ))}
      </View>
      {[...datesByWeek].map(([week, weekDates]) => (
        <View key={week} style={styles.week}>
          {weekdays.map((weekday) => (
            <View key={weekday} style={layout.fill}>
              {weekDates.filter((date) => getWeekday(date) === weekday).map(renderDay)}
            </View>
          ))}
        </View>
      ))}
      <AppText variant="caption">{t("rankings.dateNote")}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: 6 },
  week: { flexDirection: "row", gap: 6 },
  weekday: { flex: 1, textAlign: "center" },
  cell: { flexGrow: 1, alignItems: "center", minHeight: 48, borderRadius: RADIUS.chip },
});

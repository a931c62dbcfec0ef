import { COLORS } from "@/constants/colors";
import { useServices } from "@/contexts/services-context";
import { useShownPublication } from "@/hooks/useSync";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, Text } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FAILURE_MODES, type FakeApi } from "./fakeApi";

const FILL_SYNC_INTERVAL_MS = 5000;

/** Syncs until the sample has `expectedDayCount` days. The app alone would wait up to 15 minutes for the older ones. */
export function SampleDataLabel({ expectedDayCount }: { expectedDayCount: number }): ReactElement {
  const { marketSync } = useServices();
  const { top } = useSafeAreaInsets();
  const dayCount = useShownPublication().historyDayCount ?? 0;
  const isFilling = dayCount < expectedDayCount;

  useEffect(() => {
    if (!isFilling) return;
    const timer = setInterval(() => void marketSync.sync(), FILL_SYNC_INTERVAL_MS);
    return () => {
      clearInterval(timer);
    };
  }, [isFilling, marketSync]);

  return (
    <Text style={[styles.label, { top }]}>
      {isFilling ? `Sample data: ${dayCount} of ${expectedDayCount} days` : "Sample data"}
    </Text>
  );
}

/** Each press selects the next failure mode and syncs. */
export function FailureModeSwitch({ api }: { api: FakeApi }): ReactElement {
  const { refreshMarketData } = useServices();
  const { top } = useSafeAreaInsets();
  const [modeIndex, setModeIndex] = useState(0);

  function selectNextMode(): void {
    const nextIndex = (modeIndex + 1) % FAILURE_MODES.length;
    setModeIndex(nextIndex);
    api.setFailureMode(FAILURE_MODES[nextIndex] ?? "none");
    void refreshMarketData();
  }

  return (
    <Text
      role="button"
      onPress={selectNextMode}
      style={[styles.label, styles.switch, { top }]}
    >{`Sample data\nFailure: ${FAILURE_MODES[modeIndex] ?? ""}`}</Text>
  );
}

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    alignSelf: "center",
    paddingHorizontal: 8,
    borderRadius: 6,
    fontSize: 10,
    textAlign: "center",
    color: COLORS.light.warningText,
    backgroundColor: COLORS.light.warningSurface,
  },
  switch: { paddingVertical: 6 },
});

import { createContext, type PropsWithChildren, type ReactElement, use, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, type SharedValue, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { Svg } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";
import { useColors } from "@/contexts/theme-context";

const PAN_THRESHOLD = 8;

interface CrosshairProps {
  slotCount: number;
  plotWidth: number;
  /** Room for value labels to the right of each plot. */
  valueAxisWidth?: number;
}

interface CrosshairState extends Required<CrosshairProps> {
  /** Null while the crosshair is hidden. */
  selectedIndex: number | null;
  /** The UI thread's copy of `selectedIndex`, which a gesture updates first. */
  sharedIndex: SharedValue<number | null>;
  setSelectedIndex: (index: number) => void;
  /** Moves the crosshair from the JavaScript thread. */
  selectIndex: (index: number | null) => void;
}

const CrosshairContext = createContext<CrosshairState | null>(null);

/**
 * Shares one crosshair between the plots and readouts inside it. Only the callers of `useCrosshair` render again when
 * it moves. Change its `key` when the slots change.
 */
export function Crosshair({ children, valueAxisWidth = 0, ...size }: PropsWithChildren<CrosshairProps>): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const sharedIndex = useSharedValue<number | null>(null);

  function selectIndex(index: number | null): void {
    sharedIndex.set(index);
    setSelectedIndex(index);
  }

  return (
    <CrosshairContext value={{ ...size, valueAxisWidth, selectedIndex, sharedIndex, setSelectedIndex, selectIndex }}>
      {children}
    </CrosshairContext>
  );
}

export function useCrosshair(): CrosshairState {
  const state = use(CrosshairContext);
  if (!state) throw new Error("useCrosshair was called outside Crosshair");
  return state;
}

interface CrosshairPlotProps extends PropsWithChildren {
  /** Read by screen readers, followed by `describeSlot` of the selected slot. */
  summary: string;
  describeSlot: (index: number) => string;
  height: number;
}

/** An SVG plot on which a tap or a horizontal drag moves the crosshair. `children` draw the values. */
export function CrosshairPlot({ summary, describeSlot, height, children }: CrosshairPlotProps): ReactElement {
  const colors = useColors();
  const { slotCount, plotWidth, valueAxisWidth, selectedIndex, sharedIndex, setSelectedIndex, selectIndex } =
    useCrosshair();
  const slotWidth = plotWidth / slotCount;
  const lastIndex = slotCount - 1;
  const shownIndex = selectedIndex ?? lastIndex;

  const selectPosition = ({ x }: { x: number }): void => {
    "worklet";
    const index = clamp(Math.floor(x / slotWidth), 0, lastIndex);
    if (index === sharedIndex.get()) return;
    sharedIndex.set(index);
    scheduleOnRN(setSelectedIndex, index);
  };
  // A vertical drag fails the pan, which leaves it to the scroll view.
  const pan = Gesture.Pan()
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onUpdate(selectPosition);
  const tap = Gesture.Tap().maxDistance(PAN_THRESHOLD).onStart(selectPosition);

  const lineStyle = useAnimatedStyle(() => {
    const index = sharedIndex.get();
    return { opacity: index === null ? 0 : 0.6, transform: [{ translateX: ((index ?? 0) + 0.5) * slotWidth }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={summary}
        aria-valuetext={describeSlot(shownIndex)}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(clamp(shownIndex + (nativeEvent.actionName === "increment" ? 1 : -1), 0, lastIndex))
        }
      >
        <Svg width={plotWidth + valueAxisWidth} height={height}>
          {children}
        </Svg>
        <Animated.View testID="crosshair" style={[styles.line, { backgroundColor: colors.text }, lineStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  line: { position: "absolute", top: 0, bottom: 0, left: -0.5, width: 1, pointerEvents: "none" },
});

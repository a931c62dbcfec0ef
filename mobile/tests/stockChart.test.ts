import { queryStockDetail } from "@lotwise/core";
import { buildSnapshotOfDay, buildTestHistory } from "@lotwise/core/testing";
import { createFakeApi } from "@lotwise/dev/fakeApi";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { GestureDetector } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { isWorkletFunction } from "react-native-worklets";
import { Candles } from "@/components/charts/Candles";
import { flushUpdates, launchApp, pressButton, relaunchApp, selectOption } from "./support/launchApp";
import { countCandles } from "./support/stockDetail";

jest.mock("@/components/charts/Candles", () => ({
  Candles: jest.fn(jest.requireActual("@/components/charts/Candles").Candles),
}));

function getCandlePan() {
  const detector = screen
    .UNSAFE_getAllByType(GestureDetector)
    .find(({ props }) => props.children.props["aria-label"]?.startsWith("Candlestick chart"));
  return detector.props.gesture.toGestureArray()[0];
}

async function dragCrosshairTo(x: number) {
  act(() => fireGestureHandler(getCandlePan(), [{ x: 300 }, { x: 200 }, { x }, { x }]));
  await flushUpdates();
}

function stepBack(chartName: RegExp) {
  const slider = screen.getByRole("slider", { name: chartName });
  fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });
}

function countSvgNodes() {
  return screen.root.findAll(({ type }) => typeof type === "string" && type.startsWith("RNSVG")).length;
}

test("the first tab shows 30 candles and the score trend", async () => {
  await launchApp("/stock/2330");

  expect(countCandles()).toBe(30);
  expect(screen.getByRole("slider", { name: /^Score trend/ })).toBeVisible();
});

test("250 days take as many SVG nodes as 30", async () => {
  const signs = Array.from({ length: 250 }, (_, index) => (index % 3) - 1);
  const history = buildTestHistory([{ change: signs, foreign: signs, shortChange: signs }], { dayCount: 250 });
  const { chart } = queryStockDetail(buildSnapshotOfDay(history), history, "2330", { chartDays: 250 });
  const api = createFakeApi();
  await launchApp("/stock/2330", {
    ...api,
    getStockDetail: async (code) => ({ ...(await api.getStockDetail(code)), chart }),
  });
  const nodeCount = countSvgNodes();

  await selectOption("250D");

  expect(countCandles()).toBe(250);
  expect(nodeCount).toBeGreaterThan(0);
  expect(countSvgNodes()).toBe(nodeCount);
});

test("the range and the panes survive a relaunch", async () => {
  await launchApp("/stock/2330");
  await selectOption("60D");
  await pressButton("Upper pane: Foreign net");
  await selectOption("Foreign holding");

  await relaunchApp("/stock/2317");

  expect(screen.getByRole("radio", { name: "60D" })).toBeChecked();
  expect(screen.getByRole("slider", { name: /^Foreign holding over 35 trading days/ })).toBeVisible();
});

describe("the crosshair", () => {
  test("reads the same day in every pane", async () => {
    await launchApp("/stock/2330");

    await dragCrosshairTo(0);

    expect(screen.getByTestId("price-readout")).toHaveTextContent(/^10\/29O 2,005/);
    expect(screen.getByTestId("volume-readout")).toHaveTextContent(/^12,420 lots/);
    expect(screen.getByTestId("foreignNetShares-readout")).toHaveTextContent(/^\+823 lots/);
    expect(screen.getByTestId("marginBalance-readout")).toHaveTextContent(/^7,424 lots/);
  });

  test("moves in a worklet and does not render the candles again", async () => {
    await launchApp("/stock/2330");
    expect(Candles).toHaveBeenCalled();
    Candles.mockClear();

    await dragCrosshairTo(0);

    expect(screen.getByRole("button", { name: "Back to the latest day" })).toHaveTextContent(/^2026\/10\/29/);
    expect(isWorkletFunction(getCandlePan().handlers.onUpdate)).toBe(true);
    expect(getCandlePan().config.runOnJS).toBeUndefined();
    expect(Candles).not.toHaveBeenCalled();
  });

  test("returns to the latest day", async () => {
    await launchApp("/stock/2330");
    await dragCrosshairTo(0);

    await pressButton("Back to the latest day");

    expect(screen.getByTestId("price-readout")).toHaveTextContent(/^12\/09/);
  });

  test.each([
    [/^Candlestick chart/, "price-readout"],
    [/^Score trend/, "score-readout"],
  ])("steps to the previous day for a screen reader on %s", async (chartName, readoutId) => {
    await launchApp("/stock/2330");

    stepBack(chartName);

    expect(screen.getByTestId(readoutId)).toHaveTextContent(/^12\/08/);
  });
});

test.each([
  ["0056", "Ex-date 12/01"],
  ["0053", "Split or reduction 11/24"],
  ["2355", "Halted 12/07–12/09"],
])("the chart of %s has the mark %s", async (code, legend) => {
  await launchApp(`/stock/${code}`);

  expect(screen.getByText(legend)).toBeVisible();
});

test("without the split report, the earlier candles are withheld and the page says why", async () => {
  await launchApp("/stock/0053", createFakeApi({ missingReports: [{ kind: "priceEvents" }] }));

  expect(countCandles()).toBe(12);
  expect(screen.getByText(/^The chart up to 2026\/11\/23 is withheld: a report on splits/)).toBeVisible();
});

test("a pane whose report is late shows its last value with that value's date", async () => {
  await launchApp("/stock/2330", createFakeApi({ missingReports: [{ kind: "margins", status: "LATE" }] }));

  expect(screen.getByTestId("marginBalance-readout")).toHaveTextContent(/^12\/08/);
  expect(screen.getByText(/margin.*12\/09.*The panes leave those days empty/i)).toBeVisible();
});

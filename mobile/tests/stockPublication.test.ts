import { createFakeApi } from "@lotwise/dev/fakeApi";
import { screen } from "expo-router/testing-library";
import {
  createFailingApi,
  launchApp,
  openRoute,
  pressButton,
  relaunchApp,
  returnToForeground,
} from "./support/launchApp";
import { countCandles } from "./support/stockDetail";

const OUTDATED_NOTICE = "Charts and dated rows are from an earlier download, with data as of 2026/12/08.";

function createEarlierApi() {
  return createFakeApi({ dataDate: "2026-12-08" });
}

function expectShownDates({ headline, chart }) {
  expect(screen.getByTestId("price-headline")).toHaveTextContent(new RegExp(`${headline} close$`));
  expect(screen.getByTestId("price-readout")).toHaveTextContent(new RegExp(`^${chart}`));
}

describe("offline", () => {
  test("an opened stock keeps its chart", async () => {
    await launchApp("/stock/2330");

    await relaunchApp("/stock/2330", createFailingApi());

    expect(countCandles()).toBe(30);
    expect(screen.queryByText(/earlier download/)).toBeNull();
  });

  test("an unopened stock shows the snapshot's figures", async () => {
    await launchApp();

    await relaunchApp("/stock/2330", createFailingApi());

    expect(screen.getByTestId("price-headline")).toHaveTextContent(/^2,160/);
    expect(screen.getByTestId("score")).toHaveTextContent(/^\d+$/);
    expect(screen.getByText("Charts and history could not be downloaded.")).toBeVisible();
  });

  test("Retry adds the chart once the server answers", async () => {
    await launchApp();
    const api = await relaunchApp("/stock/2330", createFailingApi());
    api.setFailureMode("none");

    await pressButton("Retry");

    expect(countCandles()).toBe(30);
  });

  test("a chart from the day before the snapshot is dated", async () => {
    await launchApp("/stock/2330", createEarlierApi());
    await relaunchApp();

    await relaunchApp("/stock/2330", createFailingApi());

    expectShownDates({ headline: "12/09", chart: "12/08" });
    expect(screen.getByText(OUTDATED_NOTICE)).toBeVisible();
  });
});

describe("across a new publication", () => {
  test("opening a stock moves the whole app to the new day", async () => {
    const api = await launchApp("/", createEarlierApi());
    api.publish();

    await openRoute("/stock/3481?title=Foreign&codes=3481-2330");
    expectShownDates({ headline: "12/09", chart: "12/09" });
    expect(screen.getByText("Earlier list: Foreign")).toBeVisible();

    await pressButton("Back");
    expect(screen.getByText(/2026\/12\/09/)).toBeVisible();
  });

  test("the new day's detail is neither shown nor cached while its snapshot does not arrive", async () => {
    await launchApp("/", createEarlierApi());
    const { getSnapshotJson } = createFailingApi();

    await relaunchApp("/stock/3481", { ...createFakeApi(), getSnapshotJson });
    expect(screen.getByTestId("price-headline")).toHaveTextContent(/12\/08 close$/);
    expect(countCandles()).toBe(0);

    await relaunchApp("/stock/3481", createFailingApi());
    expect(countCandles()).toBe(0);
  });

  test("an open chart stays, with its date, while the new one loads", async () => {
    const api = await launchApp("/stock/2330", createEarlierApi());
    api.publish();
    jest.spyOn(api, "getStockDetail").mockReturnValue(new Promise(() => {}));

    await returnToForeground();

    expectShownDates({ headline: "12/09", chart: "12/08" });
    expect(screen.getByText(OUTDATED_NOTICE)).toBeVisible();
  });
});

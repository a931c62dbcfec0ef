import { expect, test } from "vitest";
import { REPORT_DEFINITIONS } from "./exchangeSources";
import { getReportPeriod } from "./reportSource";

const TWSE = "GET https://www.twse.com.tw/rwd/zh";
const TPEX = "GET https://www.tpex.org.tw/www/zh-tw";
const MOPS = "POST https://mopsov.twse.com.tw";

const RANGES = {
  DAY: { startDate: "2026-09-08", endDate: "2026-09-08" },
  MONTH: { startDate: "2026-08-01", endDate: "2026-08-31" },
  YEAR: { startDate: "2026-01-01", endDate: "2026-09-08" },
  LATEST: { startDate: "2024-01-01", endDate: "2026-09-08" },
};

/** By report name and market. The parameters of a POST are its form. */
const EXPECTED_REQUESTS = {
  "FMTQIK BOTH": `${TWSE}/afterTrading/FMTQIK date=20260801&response=json`,
  "holidaySchedule BOTH": `${TWSE}/holidaySchedule/holidaySchedule date=20260101&response=json`,
  "TWT72U BOTH": `${TWSE}/lending/TWT72U date=20260908&selectType=SLBNLB&response=json`,
  "MI_INDEX LISTED": `${TWSE}/afterTrading/MI_INDEX date=20260908&type=ALLBUT0999&response=json`,
  "T86 LISTED": `${TWSE}/fund/T86 date=20260908&selectType=ALLBUT0999&response=json`,
  "BFI82U LISTED": `${TWSE}/fund/BFI82U type=day&dayDate=20260908&response=json`,
  "MI_MARGN LISTED": `${TWSE}/marginTrading/MI_MARGN date=20260908&selectType=ALL&response=json`,
  "TWT93U LISTED": `${TWSE}/marginTrading/TWT93U date=20260908&response=json`,
  "MI_QFIIS LISTED": `${TWSE}/fund/MI_QFIIS date=20260908&selectType=ALLBUT0999&response=json`,
  "TWTB4U LISTED": `${TWSE}/dayTrading/TWTB4U date=20260908&selectType=All&response=json`,
  "BWIBBU_d LISTED": `${TWSE}/afterTrading/BWIBBU_d date=20260908&selectType=ALL&response=json`,
  "FMTQIK LISTED": `${TWSE}/afterTrading/FMTQIK date=20260801&response=json`,
  "notice LISTED": `${TWSE}/announcement/notice querytype=1&startDate=20260801&endDate=20260831&response=json`,
  "punish LISTED": `${TWSE}/announcement/punish startDate=20260801&endDate=20260831&response=json`,
  "TWT49U LISTED": `${TWSE}/exRight/TWT49U startDate=20260101&endDate=20260908&response=json`,
  "TWTAUU LISTED": `${TWSE}/reducation/TWTAUU startDate=20260101&endDate=20260908&response=json`,
  "TWTB8U LISTED": `${TWSE}/change/TWTB8U startDate=20260101&endDate=20260908&response=json`,
  "TWTCAU LISTED": `${TWSE}/split/TWTCAU startDate=20260101&endDate=20260908&response=json`,
  "etfDiv LISTED": `${TWSE}/ETF/etfDiv stkNo=&startDate=20240101&endDate=20271231&response=json`,
  "t187ap03_L LISTED": "GET https://openapi.twse.com.tw/v1/opendata/t187ap03_L",

  "dailyQuotes OTC": `${TPEX}/afterTrading/dailyQuotes date=2026/09/08&response=json`,
  "dailyTrade OTC": `${TPEX}/insti/dailyTrade type=Daily&sect=EW&date=2026/09/08&response=json`,
  "insti_summary OTC": `${TPEX}/insti/summary type=Daily&prod=1&date=2026/09/08&response=json`,
  "margin_balance OTC": `${TPEX}/margin/balance date=2026/09/08&response=json`,
  "margin_sbl OTC": `${TPEX}/margin/sbl date=2026/09/08&response=json`,
  "qfii OTC": `${TPEX}/insti/qfii date=2026/09/08&response=json`,
  "intraday_stat OTC": `${TPEX}/intraday/stat type=Daily&date=2026/09/08&response=json`,
  "peQryDate OTC": `${TPEX}/afterTrading/peQryDate date=2026/09/08&response=json`,
  "inx OTC": `${TPEX}/indexInfo/inx date=2026/08/01&response=json`,
  "attention OTC": `${TPEX}/bulletin/attention startDate=2026/08/01&endDate=2026/08/31&response=json`,
  "disposal OTC": `${TPEX}/bulletin/disposal startDate=2026/08/01&endDate=2026/08/31&response=json`,
  "exDailyQ OTC": `${TPEX}/bulletin/exDailyQ startDate=2026/01/01&endDate=2026/09/08&response=json`,
  "revivt OTC": `${TPEX}/bulletin/revivt startDate=2026/01/01&endDate=2026/09/08&response=json`,
  "pvChgRslt OTC": `${TPEX}/bulletin/pvChgRslt startDate=2026/01/01&endDate=2026/09/08&response=json`,
  "etfSplitRslt OTC": `${TPEX}/bulletin/etfSplitRslt startDate=2026/01/01&endDate=2026/09/08&response=json`,
  "etfRvsRslt OTC": `${TPEX}/bulletin/etfRvsRslt startDate=2026/01/01&endDate=2026/09/08&response=json`,
  "mopsfin_t187ap03_O OTC": "GET https://www.tpex.org.tw/openapi/v1/mopsfin_t187ap03_O",
  "etfExDiv OTC": "POST https://info.tpex.org.tw/api/etfExDiv stkNo=&startDate=20240101&endDate=20271231&lang=zh-tw",

  "t108sb27 LISTED": `${MOPS}/mops/web/ajax_t108sb27 encodeURIComponent=1&step=1&firstin=1&off=1&TYPEK=sii&year=115&month=all&co_id_1=&co_id_2=&type=1`,
  "t108sb27 OTC": `${MOPS}/mops/web/ajax_t108sb27 encodeURIComponent=1&step=1&firstin=1&off=1&TYPEK=otc&year=115&month=all&co_id_1=&co_id_2=&type=1`,
  "t21sc03 LISTED": `${MOPS}/server-java/FileDownLoad step=9&functionName=show_file2&filePath=/t21/sii/&fileName=t21sc03_115_8.csv`,
  "t21sc03 OTC": `${MOPS}/server-java/FileDownLoad step=9&functionName=show_file2&filePath=/t21/otc/&fileName=t21sc03_115_8.csv`,
  "futContractsDateDown BOTH":
    "POST https://www.taifex.com.tw/cht/3/futContractsDateDown queryStartDate=2026/08/01&queryEndDate=2026/08/31&commodityId=TXF",
  "tdcc BOTH": "GET https://opendata.tdcc.com.tw/getOD.ashx id=1-5",
};

const CASES = REPORT_DEFINITIONS.map((definition) => [`${definition.name} ${definition.market ?? "BOTH"}`, definition]);

function formatRequest({ url, searchParams, form }) {
  const parameters = decodeURIComponent(String(new URLSearchParams({ ...searchParams, ...form })));
  return `${form ? "POST" : "GET"} ${url} ${parameters}`.trim();
}

test.each(CASES)("report %s is requested with its URL and parameters", (key, definition) => {
  const request = definition.buildRequest(RANGES[getReportPeriod(definition)]);

  expect(formatRequest(request)).toBe(EXPECTED_REQUESTS[key]);
});

test("each expected report is defined exactly once", () => {
  expect(CASES.map(([key]) => key).sort()).toEqual(Object.keys(EXPECTED_REQUESTS).sort());
});

// One valid row of each report layout, with the record that it must produce.

const LISTED = { code: "2330", market: "LISTED" };
const OTC = { code: "5274", market: "OTC" };
const FLOW = {
  foreignBuy: 9000,
  foreignSell: 1000,
  trustBuy: 200,
  trustSell: 700,
  dealerOwnBuy: 30,
  dealerOwnSell: 10,
  dealerHedgeBuy: 4,
  dealerHedgeSell: 1,
};
const MARGIN = { marginBalance: 1_007_000, marginChange: 7000, shortBalance: 52_000, shortChange: 2000 };
const SHORT_SALE = { soldShares: 3000, returnedShares: 1000, outstandingShares: 51_500 };
const DISPOSITION = { announcedDate: "2026-12-08", startDate: "2026-12-09", endDate: "2027-01-04" };
const PRICE_EVENT = { date: "2026-12-08", previousClose: 1200, referencePrice: 299.8, basePrice: 300 };

export const EXAMPLES = {
  MI_INDEX: {
    row: "2330|台積電|30,000,000|9|63,600,000,000|2,130.00|2,140.00|2,110.00|2,120.00|<p style= color:green>-</p>|10.00|0|0|0|0|0",
    record: {
      ...LISTED,
      name: "台積電",
      open: 2130,
      high: 2140,
      low: 2110,
      close: 2120,
      change: -10,
      volume: 30_000_000,
      tradedValue: 63_600_000_000,
    },
  },
  dailyQuotes: {
    row: "5274|信驊|12440.00|-385.00 |12800.00|12900.00|12400.00|0|250,000|3,110,000,000|9|0|0|0|0|37,800,000|0|0|0",
    record: {
      ...OTC,
      open: 12_800,
      high: 12_900,
      low: 12_400,
      close: 12_440,
      change: -385,
      volume: 250_000,
      issuedShares: 37_800_000,
    },
  },
  T86: {
    row: "2330|台積電  |9,000|1,000|8,000|0|0|0|200|700|-500|23|30|10|20|4|1|3|7,523",
    record: { ...LISTED, ...FLOW },
  },
  dailyTrade: {
    row: "5274|信驊|9,000|1,000|8,000|0|0|0|9,000|1,000|8,000|200|700|-500|30|10|20|4|1|3|34|11|23|7,523",
    record: { ...OTC, ...FLOW },
  },
  MI_MARGN: { row: "2330|台積電|10|2|1|1,000|1,007|0|3|6|1|50|52|0|0| ", record: { ...LISTED, ...MARGIN } },
  margin_balance: { row: "5274|信驊|1,000|10|2|1|1,007|0|0|0|50|6|3|1|52|0|0|0|0|", record: { ...OTC, ...MARGIN } },
  TWT93U: { row: "2330|台積電|7|0|0|0|7|0|50,000|3,000|1,000|-500|51,500|0| ", record: { ...LISTED, ...SHORT_SALE } },
  margin_sbl: { row: "5274|信驊|7|0|0|0|7|0|50,000|3,000|1,000|-500|51,500|0|", record: { ...OTC, ...SHORT_SALE } },
  TWT72U: {
    row: "5274|信驊|9,000|3,000|1,000|11,000|0|0|櫃檯買賣中心",
    record: { ...OTC, borrowNew: 3000, borrowReturn: 1000, borrowBalance: 11_000 },
  },
  MI_QFIIS: {
    row: "2330|台積電|TW0|25,000,000,000|0|17,000,000,000|32|68",
    record: { ...LISTED, issuedShares: 25_000_000_000, foreignHoldingPct: 68 },
  },
  qfii: { row: "1|5274|信驊|30,000|0|20,000|33.33%|66.66%", record: { ...OTC, foreignHoldingPct: 66.66 } },
  TWTB4U: { row: "2330|台積電||5,840,000|90,536,250", record: { ...LISTED, dayTradeShares: 5_840_000 } },
  intraday_stat: { row: "5274|信驊| |313,000|3,271,920", record: { ...OTC, dayTradeShares: 313_000 } },
  BWIBBU_d: {
    row: "2330|台積電|2,120.00|1.04|114|1,024.50|8.25|115/3",
    record: { ...LISTED, priceEarningsRatio: 1024.5, priceBookRatio: 8.25 },
  },
  peQryDate: {
    row: "5274|信驊  |85.10|52.00000000|114|0.42|41.30",
    record: { ...OTC, priceEarningsRatio: 85.1, priceBookRatio: 41.3 },
  },
  notice: { row: "1|2330|台積電|1|漲幅過大|115.12.09|2,120.00|-----", record: { code: "2330", date: "2026-12-09" } },
  attention: { row: "1|5274|信驊|3|漲幅過大|115/12/09|12440.00|N/A", record: { code: "5274", date: "2026-12-09" } },
  punish: {
    row: "1|115/12/08|2330|台積電|1|連續三次|115/12/09～116/01/04|第一次處置",
    record: { code: "2330", ...DISPOSITION },
  },
  disposal: {
    row: "1|115/12/08|5274|信驊(./detail.html)|1|115/12/09~116/01/04||",
    record: { code: "5274", ...DISPOSITION },
  },
  FMTQIK: {
    row: "115/12/09|7,000|566,731,023,392|3|38,633.29|-343.52",
    record: { date: "2026-12-09", market: "LISTED", close: 38_633.29, change: -343.52, tradedValue: 566_731_023_392 },
  },
  inx: {
    row: "2026/12/09|304.00|305.00|301.00|302.13|-2.26",
    record: { date: "2026-12-09", market: "OTC", close: 302.13, change: -2.26, tradedValue: null },
  },
  holidaySchedule: { row: "2026-12-25|行憲紀念日|", record: { date: "2026-12-25" } },
  TWT49U: {
    row: "115年12月08日|2330|台積電|1,200.00|299.80|0|權|0|0|300.00",
    record: { ...PRICE_EVENT, type: "EX_DATE" },
  },
  exDailyQ: {
    row: "115/12/08|5274|信驊|1200.00|299.80|0|0|0|除權|0|0|300.00",
    record: { ...PRICE_EVENT, type: "EX_DATE" },
  },
  TWTAUU: { row: "115/12/08|2330|台積電|1,200.00|299.80|0|0|300.00", record: { ...PRICE_EVENT, type: "SHARE_CHANGE" } },
  TWTCAU: {
    row: "115/12/08|0053|元大科技市值||1,200.00|299.80|0|0|300.00",
    record: { ...PRICE_EVENT, type: "SHARE_CHANGE" },
  },
  pvChgRslt: { row: "1151208|5274|信驊|1200.00|299.80|0|0|300.00", record: { ...PRICE_EVENT, type: "SHARE_CHANGE" } },
  etfDiv: {
    row: "0056|元大高股息|116年01月07日|116年01月13日|116年02月02日|0.866||115",
    record: { exDate: "2027-01-07", paymentDate: "2027-02-02", cashDividend: 0.866, fiscalYear: 2026 },
  },
};

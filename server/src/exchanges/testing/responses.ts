// The exchanges' column names and envelopes, for building responses from small tables.
import { REPORT_DEFINITIONS } from "../exchangeSources";
import { getReportPeriod, parseReportBody } from "../reportSource";

const FIELDS = {
  MI_INDEX:
    "證券代號|證券名稱|成交股數|成交筆數|成交金額|開盤價|最高價|最低價|收盤價|漲跌(+/-)|漲跌價差|最後揭示買價|最後揭示買量|最後揭示賣價|最後揭示賣量|本益比",
  T86: "證券代號|證券名稱|外陸資買進股數(不含外資自營商)|外陸資賣出股數(不含外資自營商)|外陸資買賣超股數(不含外資自營商)|外資自營商買進股數|外資自營商賣出股數|外資自營商買賣超股數|投信買進股數|投信賣出股數|投信買賣超股數|自營商買賣超股數|自營商買進股數(自行買賣)|自營商賣出股數(自行買賣)|自營商買賣超股數(自行買賣)|自營商買進股數(避險)|自營商賣出股數(避險)|自營商買賣超股數(避險)|三大法人買賣超股數",
  MI_MARGN:
    "代號|名稱|買進|賣出|現金償還|前日餘額|今日餘額|次一營業日限額|買進|賣出|現券償還|前日餘額|今日餘額|次一營業日限額|資券互抵|註記",
  TWT93U:
    "代號|名稱|前日餘額|賣出|買進|現券|今日餘額|次一營業日限額|前日餘額|當日賣出|當日還券|當日調整|當日餘額|次一營業日可限額|備註",
  TWT72U:
    "證券代號|證券名稱|前日借券餘額(1)股|本日異動股借券(2)|本日異動股還券(3)|本日借券餘額股(4)=(1)+(2)-(3)|本日收盤價(5)單位：元|借券餘額市值單位：元(6)=(4)*(5)|市場別",
  MI_QFIIS:
    "證券代號|證券名稱|國際證券編碼|發行股數|外資及陸資尚可投資股數|全體外資及陸資持有股數|外資及陸資尚可投資比率|全體外資及陸資持股比率",
  BFI82U: "單位名稱|買進金額|賣出金額|買賣差額",
  FMTQIK: "日期|成交股數|成交金額|成交筆數|發行量加權股價指數|漲跌點數",
  TWTB4U: "證券代號|證券名稱|暫停現股賣出後現款買進當沖註記|當日沖銷交易成交股數|當日沖銷交易買進成交金額",
  BWIBBU_d: "證券代號|證券名稱|收盤價|殖利率(%)|股利年度|本益比|股價淨值比|財報年/季",
  notice: "編號|證券代號|證券名稱|累計次數|注意交易資訊|日期|收盤價|本益比",
  punish: "編號|公布日期|證券代號|證券名稱|累計|處置條件|處置起迄時間|處置措施",
  holidaySchedule: "日期|名稱|說明",
  TWT49U: "資料日期|股票代號|股票名稱|除權息前收盤價|除權息參考價|權值+息值|權/息|漲停價格|跌停價格|開盤競價基準",
  TWTAUU: "恢復買賣日期|股票代號|名稱|停止買賣前收盤價格|恢復買賣參考價|漲停價格|跌停價格|開盤競價基準",
  TWTCAU: "恢復買賣日期|ETF代號|名稱|分割(反分割)|停止買賣前收盤價格|恢復買賣參考價|漲停價格|跌停價格|開盤競價基準",
  etfDiv:
    "證券代號|證券簡稱|除息交易日|收益分配基準日|收益分配發放日|收益分配金額 (每1受益權益單位)|收益分配標準|公告年度",
  dailyQuotes:
    "代號|名稱|收盤|漲跌|開盤|最高|最低|均價|成交股數|成交金額(元)|成交筆數|最後買價|最後買量(張數)|最後賣價|最後賣量(張數)|發行股數|次日 參考價|次日 漲停價|次日 跌停價",
  dailyTrade: `代號|名稱|${"買進股數|賣出股數|買賣超股數|".repeat(7)}三大法人買賣超股數合計`,
  margin_balance:
    "代號|名稱|前資餘額(張)|資買|資賣|現償|資餘額|資屬證金|資使用率(%)|資限額|前券餘額(張)|券賣|券買|券償|券餘額|券屬證金|券使用率(%)|券限額|資券相抵(張)|備註",
  margin_sbl:
    "股票代號|股票名稱|前日餘額|賣出|買進|現券|當日餘額|限額|前日餘額|當日賣出|當日還券|當日調整數額|當日餘額|次一營業日可借券賣出限額|備註",
  qfii: "排行|代號|名稱|發行股數(A)|僑外資及陸資尚可投資股數B=A*F-C|僑外資及陸資持有股數(C)|僑外資及陸資尚可投資比率(D=B/A)|僑外資及陸資持股比率(E=C/A)",
  intraday_stat: "證券代號|證券名稱|暫停現股賣出後現款買進當沖註記|當日沖銷交易成交股數|當日沖銷交易買進成交金額",
  peQryDate: "股票代號|公司名稱|本益比|每股股利|股利年度|殖利率(%)|股價淨值比",
  attention: "編號|證券代號|證券名稱|累計|注意交易資訊|公告日期|收盤價|本益比",
  disposal: "編號|公布日期|證券代號|證券名稱|累計|處置起訖時間|處置原因|處置內容",
  inx: "日期|開市|最高|最低|收市|漲/跌",
  insti_summary: "單位名稱|買進金額(元)|賣出金額(元)|買賣超(元)",
  exDailyQ: "除權息日期|代號|名稱|除權息前收盤價|除權息參考價|權值|息值|權值+息值|權/息|漲停價|跌停價|開始交易基準價",
  pvChgRslt: "恢復買賣日期|證券代號|證券名稱|最後交易日之收盤價格|恢復買賣開始參考價|漲停價格|跌停價格|開始交易基準價",
};

export const REPORT_DATE = "2026-12-09";
const REPORT_RANGE = { startDate: REPORT_DATE, endDate: REPORT_DATE };

/** FMTQIK gives its index report, and a MOPS name its OTC report. */
export function getDefinition(name: string) {
  return REPORT_DEFINITIONS.findLast((definition) => definition.name === name)!;
}

/** The response of report `name` for 2026-12-09. Each row is its cells joined by "|". */
export function buildResponse(name: keyof typeof FIELDS, rows: string[], tableFields = {}) {
  const definition = getDefinition(name);
  const date = "20261209";
  const table = {
    title: "115年12月09日",
    fields: FIELDS[name].split("|"),
    data: rows.map((row) => row.split("|")),
    ...tableFields,
  };
  const totalsTable = { fields: ["項目"], data: [["1"]] };
  if (definition.exchange === "TPEx") {
    return JSON.stringify({
      stat: "ok",
      date: getReportPeriod(definition) === "DAY" ? date : `${date}~${date}`,
      tables: [...(name === "intraday_stat" ? [totalsTable] : []), { totalCount: rows.length, ...table }, {}],
    });
  }
  if (name === "etfDiv") return JSON.stringify({ status: "ok", ...table });
  if (name === "MI_INDEX") return JSON.stringify({ stat: "OK", date, tables: [...Array(8).fill({}), table, {}] });
  if (["MI_MARGN", "TWTB4U"].includes(name)) return JSON.stringify({ stat: "OK", date, tables: [totalsTable, table] });
  if (name === "punish") return JSON.stringify({ stat: "OK", ...table, title: "處置 (115/12/09 至 115/12/09)" });
  return JSON.stringify({ stat: "OK", date, strDate: date, endDate: date, total: rows.length, ...table });
}

export function parseResponse(name: string, body: string | Buffer, range = REPORT_RANGE) {
  return parseReportBody(getDefinition(name), Buffer.from(body), range);
}

import { parseCompanyList } from "../parsers/companyRows";
import type { ReportDefinition } from "../reportSource";

export const twseCompanies: ReportDefinition<"companies"> = {
  name: "t187ap03_L",
  kind: "companies",
  exchange: "TWSE",
  market: "LISTED",
  buildRequest: () => ({ url: "https://openapi.twse.com.tw/v1/opendata/t187ap03_L" }),
  parseResponse: (text) =>
    parseCompanyList(text, { code: "公司代號", industry: "產業別", fullName: "公司名稱", englishName: "英文簡稱" }),
};

import { parseCompanyList } from "../parsers/companyRows";
import type { ReportDefinition } from "../reportSource";

export const tpexCompanies: ReportDefinition<"companies"> = {
  name: "mopsfin_t187ap03_O",
  kind: "companies",
  exchange: "TPEx",
  market: "OTC",
  buildRequest: () => ({ url: "https://www.tpex.org.tw/openapi/v1/mopsfin_t187ap03_O" }),
  parseResponse: (text) =>
    parseCompanyList(text, {
      code: "SecuritiesCompanyCode",
      industry: "SecuritiesIndustryCode",
      fullName: "CompanyName",
      englishName: "Symbol",
    }),
};

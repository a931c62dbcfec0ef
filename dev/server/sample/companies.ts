import type { CompanyRecord } from "@lotwise/core";
import type { SampleRequest } from "./sampleRequest";
import { isCompany } from "./securities";

const NAMES_BY_CODE: Record<string, [fullName: string, englishName: string]> = {
  "1101": ["臺灣水泥", "TCC"],
  "2303": ["聯華電子", "UMC"],
  "2317": ["鴻海精密工業", "HON HAI"],
  "2330": ["台灣積體電路製造", "TSMC"],
  "2412": ["中華電信", "CHT"],
  "2454": ["聯發科技", "MediaTek"],
  "2603": ["長榮海運", "EMC"],
  "2881": ["富邦金融控股", "Fubon Financial"],
};

export function generateCompanies({ securities }: SampleRequest): CompanyRecord[] {
  return securities.filter(isCompany).map(({ code, industry }) => {
    const [fullName = null, englishName = null] = NAMES_BY_CODE[code] ?? [];
    return { code, industry, fullName, englishName };
  });
}

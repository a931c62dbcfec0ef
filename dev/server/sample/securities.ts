import { getSecurityType, type Market, MARKETS } from "@lotwise/core";
import { isInRange } from "./calendar";
import { getNoise } from "./noise";

/** Events at fixed dates, which the fixture and the tests rely on. */
export const SCENARIOS = {
  foreignSpike: { code: "2317", date: "2026-12-09", multiple: 4 },
  newListing: { code: "7889", date: "2026-12-02" },
  split: { code: "0053", date: "2026-11-24", ratio: 4 },
  halt: { code: "2355", startDate: "2026-12-07", endDate: "2026-12-18" },
  limitUp: { code: "8069", date: "2026-12-09", tickSize: 0.5 },
  attention: { code: "3293", date: "2026-12-09" },
  /** `date` is the announcement. The period is 2026-11-26 to 2026-12-09. */
  endingDisposition: { code: "4123", date: "2026-11-25" },
  /** The period is 2026-12-10 to 2026-12-23. */
  startingDisposition: { code: "6488", date: "2026-12-09" },
};

export interface SampleSecurity {
  code: string;
  name: string;
  market: Market;
  industry: string | null;
  typicalPrice: number;
  typicalVolume: number;
  /** Gets attention days and dispositions at random. A named security has only those of `SCENARIOS`. */
  isVolatile: boolean;
  seed: number;
}

type Listing = [code: string, name: string, market: Market, industry: string | null, typicalPrice: number];

/** Real codes and names, so that search and layout behave as they do in production. Every figure is generated. */
const NAMED_LISTINGS: Listing[] = [
  ["0050", "元大台灣50", "LISTED", null, 90],
  ["0053", "元大科技市值", "LISTED", null, 200],
  ["0056", "元大高股息", "LISTED", null, 40],
  ["006208", "富邦台50", "LISTED", null, 180],
  ["00679B", "元大美債20年", "OTC", null, 27],
  ["009805", "台新美國電力基建", "LISTED", null, 14],
  ["1101", "台泥", "LISTED", "水泥工業", 25],
  ["1216", "統一", "LISTED", "食品工業", 78],
  ["1301", "台塑", "LISTED", "塑膠工業", 60],
  ["1303", "南亞", "LISTED", "塑膠工業", 240],
  ["2002", "中鋼", "LISTED", "鋼鐵工業", 18],
  ["2303", "聯電", "LISTED", "半導體業", 70],
  ["2308", "台達電", "LISTED", "電子零組件業", 1200],
  ["2317", "鴻海", "LISTED", "其他電子業", 215],
  ["2330", "台積電", "LISTED", "半導體業", 2100],
  ["2355", "敬鵬", "LISTED", "電子零組件業", 65],
  ["2382", "廣達", "LISTED", "電腦及週邊設備業", 290],
  ["2412", "中華電", "LISTED", "通信網路業", 165],
  ["2454", "聯發科", "LISTED", "半導體業", 2800],
  ["2603", "長榮", "LISTED", "航運業", 190],
  ["2881", "富邦金", "LISTED", "金融保險業", 92],
  ["2886", "兆豐金", "LISTED", "金融保險業", 45],
  ["3264", "欣銓", "OTC", "半導體業", 150],
  ["3293", "鈊象", "OTC", "文化創意業", 750],
  ["3481", "群創", "LISTED", "光電業", 30],
  ["4123", "晟德", "OTC", "生技醫療業", 42],
  ["5274", "信驊", "OTC", "半導體業", 12_400],
  ["6488", "環球晶", "OTC", "半導體業", 480],
  ["7889", "範例新股", "OTC", "電子零組件業", 85],
  ["8069", "元太", "OTC", "光電業", 200],
];

/** Four-digit codes first, then the same codes with a letter, as preferred shares have. */
function generateListing(index: number): Listing {
  const suffix = ["", "A", "B", "D", "E"][Math.floor(index / 9000)];
  if (suffix === undefined) throw new RangeError(`No sample code has index ${index}`);
  // 7919 is coprime with 9000, so the codes are distinct and spread over the whole range.
  const code = `${1000 + ((index * 7919) % 9000)}${suffix}`;
  const industry = NAMED_LISTINGS[index % NAMED_LISTINGS.length]?.[3] ?? "其他";
  return [code, `範例${code}`, index % 5 < 3 ? "LISTED" : "OTC", industry, 10 + 400 * getNoise(index, "price") ** 3];
}

export function listSampleSecurities(securityCount: number, marketSeed = 1): SampleSecurity[] {
  const listings = NAMED_LISTINGS.slice(0, securityCount);
  for (let index = 0; listings.length < securityCount; index += 1) {
    const listing = generateListing(index);
    if (!NAMED_LISTINGS.some(([code]) => code === listing[0])) listings.push(listing);
  }
  return listings.map(([code, name, market, industry, typicalPrice], index) => {
    const seed = Math.floor(getNoise(marketSeed, code) * 2 ** 32);
    const isNamed = index < NAMED_LISTINGS.length;
    const maxVolume = isNamed ? 400_000_000 : 40_000_000;
    const typicalVolume = (maxVolume * (0.2 + getNoise(seed, "liquidity"))) / Math.sqrt(typicalPrice);
    const isVolatile = !isNamed && getNoise(seed, "volatility") < 0.25;
    return { code, name, market, industry, typicalPrice, typicalVolume, isVolatile, seed };
  });
}

export function isCompany({ code }: SampleSecurity): boolean {
  return getSecurityType(code) === "STOCK";
}

export function isListed({ code }: SampleSecurity, date: string): boolean {
  return code !== SCENARIOS.newListing.code || date >= SCENARIOS.newListing.date;
}

export function isQuoted(security: SampleSecurity, date: string): boolean {
  const isHalted = security.code === SCENARIOS.halt.code && isInRange(date, SCENARIOS.halt);
  return isListed(security, date) && !isHalted;
}

export function listMarkets(securities: readonly SampleSecurity[]): Market[] {
  return MARKETS.filter((market) => securities.some((security) => security.market === market));
}

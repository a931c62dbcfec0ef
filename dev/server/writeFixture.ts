// Regenerates dev/fixture.json. Run it with `npm run fixture`.
import { writeFileSync } from "node:fs";
import { convertToColumns } from "@lotwise/core";
import { listSampleDates } from "./sample/calendar";
import { generateDailyRecords } from "./sample/dailyRecords";
import { generateReferenceRecords } from "./sample/referenceRecords";
import { listSampleSecurities, SCENARIOS } from "./sample/securities";

const SECURITY_COUNT = 30;
const DAY_COUNT = 35;

const dataDate = SCENARIOS.foreignSpike.date;
const securities = listSampleSecurities(SECURITY_COUNT);
const dates = listSampleDates(dataDate, DAY_COUNT);
const days = dates.map((date) => convertToColumns(generateDailyRecords(securities, date)));
const fixture = { dates, reference: generateReferenceRecords(securities, dataDate), days };
writeFileSync(new URL("../fixture.json", import.meta.url), `${JSON.stringify(fixture)}\n`);

import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import ts from "typescript";
import { expect, test } from "vitest";

/** Type imports are included. ESLint's no-cycle rule ignores them. */
function listImports(moduleName) {
  const { importedFiles } = ts.preProcessFile(readFileSync(new URL(`${moduleName}.ts`, import.meta.url), "utf8"));
  return importedFiles
    .filter(({ fileName }) => fileName.startsWith("."))
    .map(({ fileName }) => join(dirname(moduleName), fileName));
}

function listCycles(moduleName, importers = [], visited = new Set()) {
  if (importers.includes(moduleName)) return [[...importers, moduleName].join(" -> ")];
  if (visited.has(moduleName)) return [];
  visited.add(moduleName);
  return listImports(moduleName).flatMap((imported) => listCycles(imported, [...importers, moduleName], visited));
}

test("core has no import cycle", () => {
  expect(listCycles("index")).toEqual([]);
});

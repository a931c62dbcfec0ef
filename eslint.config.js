import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/testing/**", "mobile/tests/**", "e2e/**"];
// The benchmarks have dependencies of their own, which `npm ci` does not install.
const UNTYPED_FILES = [...TEST_FILES, "benchmarks/**", "*.js"];

const DEV_IMPORTS = {
  group: ["@lotwise/dev", "**/dev/**", "**/testing"],
  message: "Production code never imports stand-ins.",
};
const SERVER_IMPORTS = { group: ["@lotwise/server", "**/server/**"], message: "Share code through core." };
const MOBILE_IMPORTS = { group: ["@lotwise/mobile", "**/mobile/**"], message: "Share code through core." };
const PLATFORM_IMPORTS = { group: ["node:*", "react*", "expo*"], message: "core has no platform dependency." };
const CORE_RESTRICTIONS = [DEV_IMPORTS, SERVER_IMPORTS, MOBILE_IMPORTS, PLATFORM_IMPORTS];
const METRIC_IMPORTS = { group: ["**/metrics/**"], message: "history holds stored figures, and metrics read them." };

function restrictImports(workspace, patterns) {
  return {
    files: [`${workspace}/**`],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/android/", "**/ios/", "**/expo-env.d.ts"]),
  {
    files: ["mobile/**/*.{js,ts,tsx}", "dev/*.{js,ts,tsx}"],
    extends: [expoConfig],
    // tsc already checks imports, and it knows the path aliases.
    rules: { "import/no-unresolved": "off", "import/namespace": "off", "import/no-named-as-default-member": "off" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: UNTYPED_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      // react-native-svg deprecates x and y as transforms, not as the coordinates of a shape.
      "@typescript-eslint/no-deprecated": ["error", { allow: ["x", "y"] }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
    },
  },
  { files: UNTYPED_FILES, extends: [tseslint.configs.recommended] },
  restrictImports("core", CORE_RESTRICTIONS),
  restrictImports("core/src/history", [...CORE_RESTRICTIONS, METRIC_IMPORTS]),
  restrictImports("server", [DEV_IMPORTS, MOBILE_IMPORTS]),
  restrictImports("mobile", [DEV_IMPORTS, SERVER_IMPORTS]),
  {
    files: ["core/**", "mobile/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks it." },
        { object: "Object", property: "groupBy", message: "Hermes lacks it." },
        { object: "Map", property: "groupBy", message: "Hermes lacks it." },
      ],
    },
  },
);

const { experiments } = require("./app.json").expo;

const PROJECT_SOURCE_PATTERN = "^(?!.*/node_modules/).*\\.tsx?$";

module.exports = {
  // The first test of a file compiles the whole app.
  testTimeout: 300_000,
  // The default leaves one core idle.
  maxWorkers: "100%",
  projects: ["ios", "android"].map((platform) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    const [transformer, { caller }] = preset.transform["\\.[jt]sx?$"];
    return {
      preset: `jest-expo/${platform}`,
      resolver: "react-native-worklets/jest/resolver",
      setupFilesAfterEnv: ["./tests/support/setup.tsx"],
      moduleNameMapper: {
        "^@/(.*)$": "<rootDir>/$1",
        "^react-native-gesture-handler/ReanimatedSwipeable$":
          "react-native-gesture-handler/src/components/ReanimatedSwipeable",
      },
      transform: {
        // Like Metro, run React Compiler on everything outside node_modules.
        [PROJECT_SOURCE_PATTERN]: [
          transformer,
          { caller: { ...caller, supportsReactCompiler: experiments.reactCompiler } },
        ],
        "\\.mjs$": [transformer, { caller }],
      },
      transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", "(?!(d3-|internmap|"),
      ),
    };
  }),
};

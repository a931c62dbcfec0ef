module.exports = {
  // The first test of a file compiles the whole app.
  testTimeout: 300_000,
  projects: ["ios", "android"].map((platform) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    return {
      preset: `jest-expo/${platform}`,
      resolver: "react-native-worklets/jest/resolver",
      setupFilesAfterEnv: ["./tests/support/setup.tsx"],
      moduleNameMapper: {
        "^@/(.*)$": "<rootDir>/$1",
        "^react-native-gesture-handler/ReanimatedSwipeable$":
          "react-native-gesture-handler/src/components/ReanimatedSwipeable",
      },
      transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
      transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", "(?!(d3-|internmap|"),
      ),
    };
  }),
};

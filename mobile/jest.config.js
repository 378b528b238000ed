const createProject = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ["react-native-gesture-handler/jestSetup", "./testing/nativeMocks.tsx"],
    setupFilesAfterEnv: ["./testing/resetState.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@testing/(.*)$": "<rootDir>/testing/$1" },
    // lucide-react-native ships only ES modules for React Native.
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(lucide-react-native|"),
    ),
  };
};

module.exports = { testTimeout: 180_000, projects: ["ios", "android"].map(createProject) };

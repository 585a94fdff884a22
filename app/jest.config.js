// Expo's own fetch is native code. This leaves Node's in place, which reaches the test backend.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const project = (platform) => {
  const { watchPlugins: _, transform, moduleNameMapper, setupFiles, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [scripts, [, babel]] = Object.entries(transform).find(([, use]) => use[0] === "babel-jest");
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ["<rootDir>/**/*.native.test.tsx"],
    transform: { ...transform, [scripts]: ["babel-jest", { ...babel, presets: ["babel-preset-expo"] }] },
    moduleNameMapper: {
      ...moduleNameMapper,
      "^@/(.*)$": "<rootDir>/src/$1",
      "^react-native-worklets$": "react-native-worklets/lib/module/mock",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    setupFiles: [
      ...setupFiles,
      require.resolve("react-native-gesture-handler/jestSetup"),
      "<rootDir>/testing/set-up.ts",
    ],
  };
};

module.exports = { projects: [project("ios"), project("android")], testTimeout: 300_000, maxWorkers: 2 };

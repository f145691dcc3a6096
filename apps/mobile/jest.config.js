const UNCOMPILED = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "lucide-react-native",
  "@shopify/flash-list",
  "@gorhom",
];

module.exports = {
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // As Metro loads it; the prebuilt copy has not been through the worklets plugin.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  })),
};

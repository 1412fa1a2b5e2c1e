const ES_MODULE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "lucide-react-native",
  "@gorhom",
  "@shopify",
  "@exodus",
  "get-east-asian-width",
  "react-error-boundary",
  "uuid",
];

const sharedOptions = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@testing/(.*)$": "<rootDir>/testing/$1",
    // Metro loads the source too. In the compiled build, Babel does not find the worklets.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")}))`,
    "/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/",
  ],
  roots: ["<rootDir>/src"],
};

function createComponentProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/__tests__/**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.mjs$": "babel-jest" },
    setupFilesAfterEnv: ["<rootDir>/testing/setUpComponentTests.js"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedOptions, displayName: "logic", testMatch: ["**/__tests__/**/*.test.ts"] },
    createComponentProject("ios"),
    createComponentProject("android"),
  ],
};

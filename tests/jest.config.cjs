const { availableParallelism } = require("node:os");

// A time with no zone is read as local, a mistake that a machine on UTC would hide.
process.env.TZ = "America/New_York";
// The app follows the system's locale, which must not decide whether a test passes.
process.env.LC_ALL = "en_US.UTF-8";

/** Those that do not ship as CommonJS, or that have worklets. */
const PACKAGES_TO_COMPILE = [
  "@expo",
  "@gorhom",
  "@react-native",
  "d3-",
  "expo(?!-router/build)",
  "internmap",
  "react-native(?!-svg|-screens)",
  "standard-navigation",
  "three",
  "uniwind",
];

// The acceptance checks run on both platforms. Of the rest, Android repeats the files that test what
// differs there.
const SCREENS_ON_ANDROID = [
  "filters",
  "onboarding",
  "platforms",
  "pushes",
  "shared-pieces",
  "transits",
];

function createBabel(platform, options) {
  // As in Metro, the React Compiler takes the app's code and leaves the libraries'.
  const caller = {
    name: "metro",
    bundler: "jest",
    engine: "hermes",
    platform,
    supportsReactCompiler: true,
  };
  const preset = ["babel-preset-expo", { "react-compiler": { sources: ["/apps/native/src/"] } }];
  return ["babel-jest", { presets: [preset], caller, ...options }];
}

function createProject(platform, screens) {
  const { haste, moduleFileExtensions, moduleNameMapper, setupFiles, transform } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const babel = createBabel(platform);
  return {
    displayName: platform,
    rootDir: `${__dirname}/..`,
    roots: ["<rootDir>/tests"],
    testMatch: [
      "<rootDir>/tests/acceptance/*.test.tsx",
      ...screens.map((name) => `<rootDir>/tests/screens/${name}.test.tsx`),
    ],
    testEnvironment: "<rootDir>/tests/support/app/environment.cjs",
    resolver: "<rootDir>/tests/support/app/resolver.cjs",
    setupFiles: [...setupFiles, "<rootDir>/tests/support/app/native-edges.ts"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/app/set-up.ts"],
    // A global is slow to look up in Jest's sandbox, unless it is handed to each module.
    sandboxInjectedGlobals: ["Array", "Error", "Map", "Math", "Object"],
    modulePaths: ["<rootDir>/apps/native/node_modules"],
    haste,
    moduleFileExtensions,
    moduleNameMapper: {
      "\\.css$": "<rootDir>/tests/support/app/no-styles.cjs",
      "^@/(.*)$": "<rootDir>/apps/native/src/$1",
      ...moduleNameMapper,
    },
    transform: {
      "/node_modules/(three|d3-|internmap)": "<rootDir>/tests/support/app/to-commonjs.cjs",
      ...transform,
      "\\.[jt]sx?$": babel,
      "\\.mjs$": babel,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${PACKAGES_TO_COMPILE.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

/** These load one adapter and its library, and none of the app. */
function createAdapterProject(platform) {
  const project = createProject(platform, []);
  return {
    ...project,
    testMatch: ["<rootDir>/tests/adapters/*.test.ts?(x)"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/native-modules.ts"],
    // Jest cannot run the `import()` that loads Crashlytics.
    transform: {
      ...project.transform,
      "\\.[jt]sx?$": createBabel(platform, { plugins: ["@babel/plugin-transform-dynamic-import"] }),
    },
  };
}

module.exports = {
  projects: [
    createProject("ios", ["*"]),
    createProject("android", SCREENS_ON_ANDROID),
    createAdapterProject("ios"),
    createAdapterProject("android"),
  ],
  globalSetup: `${__dirname}/support/app/start-server-process.cjs`,
  // A worker spends a third of its time waiting for its server or a timer.
  maxWorkers: Math.min(Math.ceil(1.5 * availableParallelism()), 6),
  // Each file leaves some memory behind, and large workers take longer to exit than Jest allows.
  // With `--expose-gc`, logging the heap collects it after each file.
  logHeapUsage: true,
  workerIdleMemoryLimit: "600MB",
  testTimeout: 120_000,
  slowTestThreshold: 60,
};

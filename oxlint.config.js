import { defineConfig } from "oxlint";

const APP = "apps/native/src";
const COMPOSING_SCREENS = "{detail,profile,onboarding,about}";
const SHARED_COMPONENTS = "{ui,gl,drawing}";
const ONE_WAY = "Imports run one way: see docs/architecture.md.";

const SQL = {
  group: ["drizzle-orm", "drizzle-orm/**", "pg"],
  message: "SQL belongs in packages/db.",
};
const HTTP = { group: ["hono", "hono/**", "@hono/**"], message: "HTTP belongs in apps/server." };
const NODE = { group: ["node:*"], message: "This code runs on the phone." };
const ABOVE_COMPONENTS = { group: ["@/app/**", "@/*", "!@/create-app"], message: ONE_WAY };
const REACT = {
  regex: "^(react|react-native|expo-router|zustand)$|^@react-three/",
  message: "lib is free of React: use a hook or a component.",
};
const QUERY_HOOKS = { ...REACT, regex: "^@tanstack/", importNamePattern: "^use" };

function workspacesExcept(...allowed) {
  const exceptions = allowed.map((name) => `!@skyglint/${name}/**`);
  return { group: ["@skyglint/**", ...exceptions, "**/{dev,apps,packages}/**"], message: ONE_WAY };
}

function appFoldersExcept(...allowed) {
  return { group: ["@/**", ...allowed.map((path) => `!@/${path}`)], message: ONE_WAY };
}

/** Only the last of these to match a file counts, and a `!` exempts from all of its patterns. */
function forbid(files, ...patterns) {
  return { files: [files], rules: { "no-restricted-imports": ["error", { patterns }] } };
}

function forbidInApp(files, ...patterns) {
  return forbid(
    files,
    ...patterns,
    workspacesExcept("api", "astro"),
    SQL,
    HTTP,
    NODE,
    {
      group: ["../**", "!../**/assets/**", "!../**/package.json"],
      message: "Import another folder through @/, which the folder rules can check.",
    },
    {
      group: ["react-native"],
      importNames: ["Pressable"],
      message: "Use the one in components/ui, or a double tap acts twice.",
    },
    {
      group: ["@react-three/fiber/native"],
      importNames: ["useFrame"],
      message: "Use useSceneFrame, or an error in a frame ends the app.",
    },
    {
      regex: "^@tabler/icons-react-native$",
      allowTypeImports: true,
      message: "Name the icon's own file, or every icon ends up in the bundle.",
    },
  );
}

export default defineConfig({
  plugins: ["oxc", "eslint", "typescript", "react", "import", "unicorn"],
  categories: { correctness: "error", suspicious: "error" },
  rules: {
    "import/no-cycle": ["error", { ignoreTypes: false }],
    "import/no-unassigned-import": "off",
    "import/no-named-as-default-member": "off",
    "oxc/no-barrel-file": ["error", { threshold: 0 }],
    "react/react-in-jsx-scope": "off",
    "react/rules-of-hooks": "error",
    "react/style-prop-object": "off",
    "typescript/no-explicit-any": "error",
    "unicorn/no-array-sort": "off",

    // The React Compiler skips, without a word, a component or hook that breaks one of these.
    "react/invariant": "error",
    "react/rule-suppression": "error",
    "react/syntax": "error",
    "react/todo": "error",
    "react/unsupported-syntax": "error",
  },
  overrides: [
    {
      files: ["apps/*/src/**", "packages/*/src/**"],
      rules: { "no-console": "error", "typescript/explicit-module-boundary-types": "error" },
    },

    forbid("packages/{api,astro}/src/**", workspacesExcept(), SQL, HTTP, NODE),
    forbid("packages/feeds/src/**", workspacesExcept("api"), SQL, HTTP),
    forbid("packages/db/src/**", workspacesExcept("api"), HTTP),
    forbid("packages/core/src/**", workspacesExcept("api", "astro", "db", "feeds"), SQL, HTTP),
    forbid("apps/server/src/**", workspacesExcept("api", "astro", "core", "db", "feeds"), SQL),

    forbidInApp("apps/native/{index.tsx,src/**}"),
    forbidInApp(`${APP}/components/**`, ABOVE_COMPONENTS, {
      group: [`@/components/${COMPOSING_SCREENS}/**`],
      message: "These screens compose the areas, so no area imports them.",
    }),
    forbidInApp(`${APP}/components/${COMPOSING_SCREENS}/**`, ABOVE_COMPONENTS),
    forbidInApp(
      `${APP}/components/${SHARED_COMPONENTS}/**`,
      appFoldersExcept(`components/${SHARED_COMPONENTS}/**`, "{hooks,lib,services}/**"),
    ),
    forbidInApp(`${APP}/hooks/**`, appFoldersExcept("{hooks,lib,services}/**", "create-app")),
    forbidInApp(`${APP}/lib/**`, appFoldersExcept("{lib,services}/**"), REACT, QUERY_HOOKS),
    forbidInApp(`${APP}/services/**`, appFoldersExcept("services/**")),
  ],
  ignorePatterns: ["**/*.generated.*"],
});

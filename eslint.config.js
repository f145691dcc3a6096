import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/test/**", "test/**"];
const API = "./apps/api/src";
const APP = "./apps/mobile/src";

/** Files under each of `targets` may import nothing under `sources`. */
function forbid(root, targets, sources) {
  const under = (folder) => `${root}/${folder}`;
  return { target: targets.map(under), from: sources.map(under) };
}

const API_SUBJECTS = [
  "accounts",
  "answering",
  "billing",
  "history",
  "queries",
  "quota",
  "referrals",
  "retractions",
  "sharing",
  "thesis",
];
const API_ADAPTERS = ["literature", "mail", "model"];
const IMPORT_ZONES = [
  forbid(".", ["packages"], ["apps", "dev", "test"]),
  forbid(".", ["apps"], ["dev", "test"]),
  forbid(".", ["dev"], ["test"]),
  forbid(
    ".",
    ["apps/api/src", "apps/mobile/src", "packages/db/src", "packages/shared/src"],
    ["apps/api/test", "apps/mobile/test", "packages/db/test", "packages/shared/test"],
  ),
  forbid(API, [...API_SUBJECTS, ...API_ADAPTERS, "lib"], ["routes", "middleware", "pages", "cron"]),
  forbid(API, [...API_ADAPTERS, "lib"], API_SUBJECTS),
  forbid(APP, ["services", "lib", "stores", "theme"], ["hooks", "components", "screens"]),
  forbid(APP, ["hooks"], ["components", "screens"]),
  forbid(APP, ["components"], ["screens"]),
  forbid("./apps/mobile", ["src"], ["modules"]),
];

const HERMES_LACKS = "Hermes lacks it, though Jest and Chromium have it.";

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/test-results/", "apps/mobile/{ios,android}/"]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/ignore": ["node_modules"],
      "import-x/resolver-next": [
        createTypeScriptImportResolver({
          project: `${import.meta.dirname}/apps/mobile/tsconfig.json`,
        }),
      ],
    },
    rules: {
      "import-x/no-cycle": "error",
      "import-x/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      // Our services are plain objects of closures; none reads `this`.
      "@typescript-eslint/unbound-method": "off",
    },
  },
  { files: ["{apps,packages}/*/src/**"], rules: { "no-console": "error" } },
  {
    files: ["{apps,dev}/mobile/**/*.{ts,tsx}"],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ["{apps,dev}/mobile/**/*.{ts,tsx}", "packages/shared/src/**/*.ts"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "lucide-react-native",
              message: "Import each icon by its path: the barrel adds 2.6 MB.",
              allowTypeImports: true,
            },
            {
              name: "date-fns",
              message: "Import each function by its path: Metro keeps the whole barrel.",
            },
            { name: "date-fns/locale", message: "Import date-fns/locale/es." },
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        ...[
          "Segmenter",
          "PluralRules",
          "RelativeTimeFormat",
          "ListFormat",
          "DisplayNames",
          "Locale",
        ].map((property) => ({ object: "Intl", property, message: HERMES_LACKS })),
        { property: "toSorted", message: HERMES_LACKS },
        ...["timeout", "any"].map((property) => ({
          object: "AbortSignal",
          property,
          message: HERMES_LACKS,
        })),
        { property: "throwIfAborted", message: HERMES_LACKS },
      ],
    },
  },
  {
    files: ["apps/mobile/src/**/*.{ts,tsx}"],
    ignores: ["apps/mobile/src/theme/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Colours come from the theme.",
        },
        {
          selector: "JSXText[value=/[a-z]{2}/i]",
          message: "What users read goes through i18next.",
        },
      ],
    },
  },
  {
    files: ["{apps,dev}/mobile/**/*.js"],
    languageOptions: { sourceType: "commonjs" },
  },
);

const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const restrictImports = (...patterns) => ({
  "no-restricted-imports": [
    "error",
    {
      paths: [
        {
          name: "lucide-react-native",
          allowTypeImports: true,
          message: "Import lucide-react-native/icons/<name>: the barrel adds 2.6 MB to a bundle.",
        },
      ],
      patterns: [
        { group: ["**/dev/**"], message: "Only dev/ and tests import dev/." },
        { group: ["@/features/*/*"], message: "Import a feature through its index.ts." },
        ...patterns,
      ],
    },
  ],
});

module.exports = defineConfig([
  globalIgnores(["server/", "**/.expo/", "**/dist/", "mobile/src/core/api/schema.d.ts"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "mobile/tsconfig.json" } } },
    // tsc already checks imported names, and these rules parse all of node_modules to do it.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { rules: { curly: ["error", "multi-line"] } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/*.{test,spec}.*", "mobile/testing/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  { files: ["mobile/src/**"], ignores: ["**/*.test.*"], rules: restrictImports() },
  {
    files: ["mobile/src/core/**", "mobile/src/shared/**"],
    ignores: ["**/*.test.*"],
    rules: restrictImports({
      group: ["@/features/*"],
      message: "core and shared never import a feature.",
    }),
  },
]);

import { build } from "esbuild";
import manifest from "./package.json";

// Our workspaces export TypeScript, so they are bundled; npm's packages load from node_modules.
await build({
  entryPoints: ["src/index.ts", "src/worker.ts", "src/migrate.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@sustento/")),
});

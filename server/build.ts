import { build } from 'esbuild';
import { cp, rm } from 'node:fs/promises';

// The output needs nothing but Node, so the folder can be copied anywhere.

const [outdir = 'dist'] = process.argv.slice(2);

await build({
  entryPoints: ['src/main.ts', 'src/erase.ts'],
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The bundled CommonJS packages load Node's own modules with `require`.
  banner: {
    js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
});
await rm(`${outdir}/assets`, { recursive: true, force: true });
await cp('src/assets', `${outdir}/assets`, { recursive: true });

/** Bundles web/ and the artwork into the server's static directory. `--watch` keeps rebuilding. */
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { build, type BuildOptions, context, type Metafile, type Plugin } from 'esbuild';

const OUTPUT_DIRECTORY = 'server/supperday/web/static';

const loadModule = createRequire(__filename);

/** Lets a stylesheet import a `.css.ts` module, which exports its rules as `css`. */
const generatedCssPlugin: Plugin = {
  name: 'generated-css',
  setup({ onLoad }) {
    onLoad({ filter: /\.css\.ts$/ }, (file) => {
      const watchFiles = [file.path, path.resolve('src/constants/theme.ts')];
      watchFiles.forEach((filePath) => delete loadModule.cache[filePath]);
      const { css }: { css: string } = loadModule(file.path);
      return { contents: css, loader: 'css', watchFiles };
    });
  },
};

const outputPlugin: Plugin = {
  name: 'output',
  setup({ onEnd }) {
    onEnd(({ metafile }) => {
      if (metafile) {
        compressTextFiles(metafile);
        writeManifest(metafile);
      }
    });
  },
};

function compressTextFiles(metafile: Metafile): void {
  for (const filePath of Object.keys(metafile.outputs).filter((name) => /\.(js|svg)$/.test(name))) {
    writeChangedFile(`${filePath}.br`, brotliCompressSync(readFileSync(filePath)));
  }
}

/** Maps each entry point to its hashed file name, for the server's templates. */
function writeManifest(metafile: Metafile): void {
  const entries = Object.entries(metafile.outputs).flatMap(([outputPath, { entryPoint }]) =>
    entryPoint ? [[entryPoint, path.basename(outputPath)]] : [],
  );
  const manifest = JSON.stringify(Object.fromEntries(entries), null, 2);
  writeChangedFile(path.join(OUTPUT_DIRECTORY, 'manifest.json'), Buffer.from(manifest));
}

/** A running server never reads half a file, and restarts only if the manifest really changed. */
function writeChangedFile(filePath: string, content: Buffer): void {
  if (!existsSync(filePath) || !readFileSync(filePath).equals(content)) {
    writeFileSync(`${filePath}.tmp`, content);
    renameSync(`${filePath}.tmp`, filePath);
  }
}

// Files of earlier builds are kept, because a running server and open pages still refer to them.
const options: BuildOptions = {
  entryPoints: [
    'web/main.ts',
    'web/styles/index.css',
    'assets/icon.svg',
    'assets/icon.png',
    'assets/covers/*',
  ],
  outdir: OUTPUT_DIRECTORY,
  publicPath: '/static',
  entryNames: '[name]-[hash]',
  bundle: true,
  minify: true,
  format: 'esm',
  target: ['chrome111', 'firefox121', 'safari16'],
  loader: { '.png': 'copy', '.svg': 'copy', '.woff2': 'file' },
  metafile: true,
  logLevel: 'warning',
  plugins: [generatedCssPlugin, outputPlugin],
};

async function buildWebPage(): Promise<void> {
  if (process.argv.includes('--watch')) {
    await (await context(options)).watch();
  } else {
    await build(options);
  }
}

void buildWebPage();

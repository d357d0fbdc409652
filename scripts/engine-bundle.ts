import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { build, type Plugin } from 'esbuild';

const ROOT = resolve(__dirname, '..');

/** The built engine: a page, and the files that it asks for by name. */
export interface EngineBundle {
  folder: string;
  page: string;
  files: string[];
}

interface Manifest extends Omit<EngineBundle, 'folder'> {
  /** The modification time of every file that went in. */
  inputs: Record<string, number>;
}

const sha256 = (content: string | Uint8Array) => createHash('sha256').update(content);
const modified = (path: string) => statSync(resolve(ROOT, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** No policy covers WebRTC, which only the page's own thread has. */
const NO_WEBRTC = 'delete self.RTCPeerConnection;delete self.webkitRTCPeerConnection;';

/** The policy leaves the page, and the workers that inherit it, no way to reach a network. */
function pageHtml(engine: string): string {
  const script = `${engine};${NO_WEBRTC}`;
  const policy = [
    "default-src 'none'",
    // Emscripten's bindings build functions from text.
    `script-src 'sha256-${sha256(script).digest('base64')}' 'unsafe-eval' blob:`,
    'worker-src blob:',
    'connect-src file: blob: data:',
    'img-src blob: data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}"><title>Engine</title><script>${script}</script>`;
}

/** The module through which Metro finds the engine's files, to ship them as assets. */
function assetsModule({ page, files }: Manifest): string {
  const entries = files.map((name) => `  '${name}': require('./${name}'),`).join('\n');
  return `export const page = '${page}';\nexport const files = {\n${entries}\n};\n`;
}

const ASSETS_TYPES = 'export const page: string;\nexport const files: Record<string, number>;\n';

async function bundle(entry: string, folder: string): Promise<Manifest> {
  const files = new Set<string>();
  const inputs = new Set([__filename]);
  const shipping = new Map<string, Promise<string>>();

  /** Names carry a hash, so a phone can keep its copy until an update changes it, and one extension, for Metro. */
  function ship(path: string, content: string | Uint8Array): string {
    const name = `${basename(path).toLowerCase().replace(/\W+/g, '_')}_${sha256(content).digest('hex').slice(0, 10)}.bin`;
    if (!existsSync(join(folder, name))) writeFileSync(join(folder, name), content);
    files.add(name);
    return name;
  }

  async function shipImport(path: string, how: string): Promise<string> {
    inputs.add(path);
    return ship(path, how === 'worker' ? await compile(path) : readFileSync(path));
  }

  const shippedFiles: Plugin = {
    name: 'shipped-files',
    setup(esbuild) {
      esbuild.onResolve({ filter: /\?(file|worker)$/ }, ({ path: specifier, resolveDir }) => {
        const [path = '', namespace] = specifier.split('?');
        // By path, since packages seldom list their WebAssembly and data files among their exports.
        return {
          path: resolve(path.startsWith('.') ? resolveDir : join(ROOT, 'node_modules'), path),
          namespace: `shipped-${namespace}`,
        };
      });
      for (const how of ['file', 'worker']) {
        esbuild.onLoad({ filter: /./, namespace: `shipped-${how}` }, async ({ path }) => {
          const name = shipping.get(path) ?? shipImport(path, how);
          shipping.set(path, name);
          return { contents: await name, loader: 'text' };
        });
      }
    },
  };

  async function compile(entryPoint: string): Promise<string> {
    const { outputFiles, metafile } = await build({
      entryPoints: [entryPoint],
      absWorkingDir: ROOT,
      bundle: true,
      minify: true,
      write: false,
      metafile: true,
      format: 'iife',
      target: ['safari16.4', 'chrome111'],
      // Emscripten's glue names these on its Node branch, which a WebView never takes.
      external: ['node:*', 'fs', 'path', 'crypto', 'module', 'url'],
      define: { 'import.meta.url': '"file:///"' },
      plugins: [shippedFiles],
    });
    for (const input of Object.keys(metafile.inputs)) inputs.add(input);
    return outputFiles.map(({ text }) => text).join('');
  }

  const page = ship('page', pageHtml(await compile(entry)));
  return {
    page,
    files: [...files].sort(),
    inputs: Object.fromEntries([...inputs].map((path) => [path, modified(path)])),
  };
}

/** Bundles the engine, unless nothing that went into the last bundle has changed. */
export async function buildEngine(
  entry = 'src/engine/main.ts',
  into = 'build/engine',
): Promise<EngineBundle> {
  const folder = resolve(ROOT, into);
  const manifestPath = join(folder, 'manifest.json');
  if (existsSync(manifestPath)) {
    const { inputs, ...last } = JSON.parse(readFileSync(manifestPath, 'utf8')) as Manifest;
    if (Object.entries(inputs).every(([path, time]) => modified(path) === time)) return { ...last, folder };
  }

  mkdirSync(folder, { recursive: true });
  const manifest = await bundle(entry, folder);
  const outdated = readdirSync(folder).filter(
    (name) => name.endsWith('.bin') && !manifest.files.includes(name),
  );
  for (const name of outdated) rmSync(join(folder, name), { force: true });
  writeFileSync(join(folder, 'assets.js'), assetsModule(manifest));
  writeFileSync(join(folder, 'assets.d.ts'), ASSETS_TYPES);
  writeFileSync(manifestPath, JSON.stringify(manifest));
  return { folder, page: manifest.page, files: manifest.files };
}

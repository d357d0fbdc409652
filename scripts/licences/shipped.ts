import { readFileSync } from 'node:fs';
import { join } from 'node:path';

interface Locked {
  dependencies?: Record<string, string>;
}

/** Dependencies that stay behind: Expo's and React Native's build tools, type declarations and the rate server. */
const NOT_SHIPPED = [
  /^@babel\/(?!runtime$)|^babel-|^@types\/|^metro(?!-runtime$)|hono/,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|json-file|local-build.*|metro|metro-config|plist|prebuild-config|s.*)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(commander|expo-modules-autolinking|glob|hermes-compiler|react-devtools-core|tinyglobby|ws|yargs)$/,
];

/** Bundled, but not reached that way: the module loader in Expo's CLI, and an optional dependency of the sortable grid. */
const ALSO_SHIPPED = ['@expo/cli', 'react-native-haptic-feedback'];

/** The folders of the app's dependencies, the engine's among them, and of theirs in turn. */
export function shippedPackages(root: string): string[] {
  const { packages } = JSON.parse(readFileSync(join(root, 'package-lock.json'), 'utf8')) as {
    packages: Record<string, Locked>;
  };

  /** As Node finds it: in the nearest node_modules, going up. */
  function locate(name: string, from: string): string {
    const folder = `${from && `${from}/`}node_modules/${name}`;
    if (folder in packages || !from) return folder;
    return locate(name, from.slice(0, Math.max(0, from.lastIndexOf('/node_modules/'))));
  }

  const found = new Set(['']);
  for (const folder of found) {
    for (const name of Object.keys(packages[folder]?.dependencies ?? {})) {
      if (!NOT_SHIPPED.some((pattern) => pattern.test(name))) found.add(locate(name, folder));
    }
  }
  for (const name of ALSO_SHIPPED) found.add(locate(name, 'node_modules/expo'));
  return [...found].slice(1).map((folder) => join(root, folder));
}

// An iPhone's app and its share extension, on real SQLite and files. Either can be killed at any call to them.
import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { createStore } from 'zustand/vanilla';
import { createNodeFiles } from '../../dev/convert/node-files';
import { openNodeSqlite } from '../../dev/convert/node-sqlite';
import { standInRateSource } from '../../dev/stand-ins/rates';
import { createStandInStore } from '../../dev/stand-ins/store';
import { openApp } from '../../src/core/app';
import { deferred } from '../../src/core/deferred';
import type { SharedFolder } from '../../src/core/device/system';
import type { EngineLink } from '../../src/core/link/protocol';
import { compactApp } from '../../src/core/share/compact-app';
import { pathsOf } from '../../src/core/share/deliveries';
import { extensionHost, workingOn } from '../../src/core/share/extension';

const isReading = (call: string, [first]) =>
  /^(uri|outputUri|outputNames|size|freeSpace|list|read)$/.test(call) || /^select /.test(first);

/** A process that stops for good after this many changes. To die at a read is the same as to die at the next change. */
export function mortal(calls = Infinity) {
  const death = deferred<'killed'>();
  let left = calls;
  const guarded =
    (name, call) =>
    (...values) => {
      if (isReading(name, values) || left-- > 0) return call(...values);
      death.resolve('killed');
      return new Promise(() => undefined);
    };
  return {
    guard: <Part>(part: Part): Part =>
      Object.fromEntries(Object.entries(part).map(([name, call]) => [name, guarded(name, call)])),
    run: (work: Promise<unknown>) => Promise.race([work.then(() => 'ended'), death.promise]),
  };
}

function withParent(path: string) {
  fs.mkdirSync(dirname(path), { recursive: true });
  return path;
}

function sharedFolder(root: string, temporary: string): SharedFolder {
  const uri = (path: string) => join(root, path);
  return {
    uri,
    list: async (path) => (fs.existsSync(uri(path)) ? fs.readdirSync(uri(path)) : []),
    read: async (path) => (fs.existsSync(uri(path)) ? fs.readFileSync(uri(path), 'utf8') : null),
    write: async (path, text) => fs.writeFileSync(withParent(uri(path)), text),
    moveIn: async (from, path) => fs.renameSync(from, withParent(uri(path))),
    async copyOut(path) {
      const copy = withParent(join(temporary, randomUUID()));
      fs.copyFileSync(uri(path), copy);
      return copy;
    },
    remove: async (path) => fs.rmSync(uri(path), { recursive: true, force: true }),
  };
}

const SILENT_ENGINE = { connect: () => undefined };

export function iPhone(root: string) {
  const appFolder = dirname(withParent(join(root, 'documents/any')));
  const group = join(root, 'group');
  const database = openNodeSqlite();
  const clock = { now: new Date(2027, 0, 8, 12) };

  function partsOf(name: string, life: ReturnType<typeof mortal>) {
    const temporary = join(root, name);
    return {
      folder: life.guard(sharedFolder(group, temporary)),
      device: {
        build: '1',
        now: () => clock.now,
        files: life.guard(createNodeFiles(appFolder, temporary)),
        store: createStandInStore(),
        rateSource: standInRateSource,
        online: createStore(() => false),
        engineLink: SILENT_ENGINE,
      },
    };
  }

  return {
    appFolder,
    group,
    clock,

    /** Does native code's part, and gives the delivery's id. */
    deliver(paths: string[], name: string) {
      const id = `${clock.now.getTime()}-${randomUUID().toUpperCase()}`;
      paths.forEach((path, position) =>
        fs.copyFileSync(path, withParent(join(group, pathsOf(id).inputs, `${position}`, name))),
      );
      return id;
    },

    async launchApp(life = mortal(), replacedFiles = {}) {
      // SQLite does the same when it opens the database of a process that was killed in a transaction.
      await database.getAllAsync('rollback', []).catch(() => undefined);
      const { folder, device } = partsOf('app', life);
      const files = { ...device.files, ...replacedFiles };
      return openApp({ ...device, files, database: life.guard(database), sharedFolder: folder });
    },

    async launchExtension(delivery: string, engineLink: EngineLink = SILENT_ENGINE, life = mortal()) {
      const { folder, device } = partsOf('extension', life);
      const parts = await workingOn({ ...device, engineLink, database: openNodeSqlite() }, folder, delivery);
      const dismissed = deferred<void>();
      const host = extensionHost({ folder, files: device.files, delivery, dismiss: dismissed.resolve });
      return { ...compactApp(await openApp(parts)), host, dismissed: dismissed.promise };
    },
  };
}

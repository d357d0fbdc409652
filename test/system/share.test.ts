import { cpSync, mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import JSZip from 'jszip';
import { beforeAll, expect, test } from 'vitest';
import { whenIdle } from '../../src/core/jobs/runner';
import { handoverOf, workForTheApp } from '../../src/core/share/handover';
import { filesUnder, testPhone } from '../support/phone';
import { iPhone, mortal } from './two-processes';

const ARCHIVE = 'test/fixtures/archive/notes.tar.gz';
const DAY_MS = 24 * 60 * 60_000;

const engine = testPhone();
const newPhone = () => iPhone(mkdtempSync(join(engine.folder, 'phone-')));
const historyOf = (app) => app.history.list({ filter: 'all', limit: 99 });
const deliveriesOn = (phone) => readdirSync(join(phone.group, 'deliveries'));

async function openShare(phone, archives: number, life = mortal()) {
  const delivery = phone.deliver(Array(archives).fill(ARCHIVE), 'notes.tar.gz');
  const share = await phone.launchExtension(delivery, engine.phone.device.engineLink, life);
  await share.bench.add(await share.host.files());
  return share;
}

async function convert(share) {
  expect(await share.bench.convert()).toBeNull();
  await whenIdle(share.runner);
}

/** The app holds this many archives: each once as a whole file, in History and in the day's count. */
async function expectTakenIn(phone, app, count: number) {
  const names = filesUnder(phone.appFolder);
  expect(names).toHaveLength(count);
  for (const name of names)
    await JSZip.loadAsync(readFileSync(join(phone.appFolder, name)), { checkCRC32: true });
  const entries = await historyOf(app);
  expect(entries.map(({ sourceCount }) => sourceCount)).toEqual(count > 0 ? [count] : []);
  const items = count > 0 ? (await app.findJob(entries[0].jobId)).items : [];
  expect(items.flatMap(({ outputs }) => outputs.map(({ name }) => name)).sort()).toEqual(names);
  expect(app.usage.today().archive).toBe(count);
  expect(app.runner.jobs.getState()).toEqual([]);
}

let converted: string;
beforeAll(async () => {
  const phone = newPhone();
  const share = await openShare(phone, 2);
  await convert(share);
  share.host.close();
  await share.dismissed;
  converted = phone.group;
});

/** A phone whose extension has converted two archives and closed. */
function phoneAfterShare() {
  const phone = newPhone();
  cpSync(converted, phone.group, { recursive: true });
  return phone;
}

test('an app that is killed at any step of taking a share in has it exactly once at its next launch', async () => {
  let calls = 0;
  for (let outcome = 'killed'; outcome === 'killed'; calls += 1) {
    const phone = phoneAfterShare();
    const life = mortal(calls);
    outcome = await life.run(phone.launchApp(life));

    const meanwhile = await phone.launchExtension(phone.deliver([], ''));
    expect(meanwhile.usage.today().archive, `the count in a share after call ${calls}`).toBe(2);
    await expectTakenIn(phone, await phone.launchApp(), 2);
    expect(deliveriesOn(phone)).toEqual([]);
  }
  expect(calls).toBeGreaterThan(25);
});

test('an extension that is killed at any step leaves its item whole or not at all', async () => {
  const counts = [];
  for (let calls = 0, outcome = 'killed'; outcome === 'killed'; calls += 1) {
    const phone = newPhone();
    const life = mortal(calls);
    let shownAsDone = false;
    outcome = await life.run(
      openShare(phone, 1, life).then(async (share) => {
        await share.runner.start('archive', share.bench.draft.getState().groups[0]);
        await whenIdle(share.runner);
        shownAsDone = share.runner.jobs.getState()[0].items[0].state === 'done';
        share.host.close();
        await share.dismissed;
      }),
    );
    counts.push(Number(shownAsDone));
    await expectTakenIn(phone, await phone.launchApp(), Number(shownAsDone));
  }
  expect(counts.join('')).toMatch(/^0{4,}11$/);
}, 180_000);

test('a share has the app’s Pro status, language and recipes, and counts shares that the app has not seen', async () => {
  const phone = phoneAfterShare();
  const second = await openShare(phone, 2);
  expect((await second.bench.convert()).refusal).toMatchObject({ reason: 'daily', left: 1 });

  const app = await phone.launchApp();
  await app.entitlement.buy();
  await app.settings.update({ language: 'de' });
  await app.recipes.add({ name: 'Zip it', domain: 'archive', target: 'zip', options: {} });
  const seen = async () => {
    const { runner, settings, recipes } = await phone.launchExtension(phone.deliver([], ''));
    return { ...runner.standing(), ...settings.state.getState(), recipes: recipes.state.getState() };
  };
  await expect
    .poll(seen, { timeout: 10_000 })
    .toMatchObject({ pro: true, used: { archive: 2 }, language: 'de', recipes: [{ name: 'Zip it' }] });
});

test('the app takes a result in while its sheet is open, and the sheet can still share it', async () => {
  const phone = newPhone();
  const share = await openShare(phone, 1);
  await convert(share);
  const app = await phone.launchApp();
  await app.exchange.sync();
  await expectTakenIn(phone, app, 1);
  const [output] = share.runner.jobs.getState()[0].items[0].outputs;
  expect(await share.device.files.size(output.uri)).toBe(output.size);
});

test('results outlast a full phone and any wait, count on their own day, and spare a file of the same name', async () => {
  const phone = phoneAfterShare();
  const sharedAt = phone.clock.now;
  phone.clock.now = new Date(sharedAt.getTime() + 30 * DAY_MS);
  const full = await phone.launchApp(mortal(), {
    freeSpace: async () => 0,
    publish: () => Promise.reject(new Error('full')),
  });
  await expect(full.exchange.sync()).rejects.toThrow('not-enough-space');

  const result = readFileSync(join(phone.group, 'deliveries', deliveriesOn(phone)[0], 'outputs/notes.zip'));
  const namesakes = ['notes (2).zip', 'notes.zip'];
  for (const name of namesakes) writeFileSync(join(phone.appFolder, name), Buffer.alloc(result.length));
  const app = await phone.launchApp();
  expect(filesUnder(phone.appFolder)).toHaveLength(4);
  for (const name of namesakes)
    expect(readFileSync(join(phone.appFolder, name))).toEqual(Buffer.alloc(result.length));
  expect(app.usage.today().archive).toBe(0);
  const [entry] = await historyOf(app);
  expect(entry.createdAt).toBe(sharedAt.toISOString());

  await app.history.clear();
  await app.exchange.sync();
  expect(await app.findJob(entry.jobId)).toBeUndefined();
});

test('a handover reaches the app once, with its files, which go after two days', async () => {
  const phone = newPhone();
  const share = await openShare(phone, 1);
  await share.host.handOver(handoverOf(share.bench.draft.getState().groups));
  share.host.close();

  const { exchange } = await phone.launchApp();
  const [{ target, files }] = await exchange.takeHandover();
  expect(target).toBe('zip');
  expect(readFileSync(files[0].uri)).toEqual(readFileSync(ARCHIVE));
  expect(await exchange.takeHandover()).toBeNull();

  phone.clock.now = new Date(phone.clock.now.getTime() + 2 * DAY_MS);
  await exchange.sync();
  expect(deliveriesOn(phone)).toEqual([]);
});

test('only what failed for lack of memory or time is offered to the app', () => {
  const item = (name, code) => ({ inputs: [name], error: code && { code } });
  const items = [
    item('a', 'engine-stopped'),
    item('b', 'damaged'),
    item('c', null),
    item('d', 'interrupted'),
  ];
  expect(workForTheApp([{ items }, { items: [items[1]] }]).map(({ inputs }) => inputs)).toEqual([['a', 'd']]);
});

test('a shortcut’s files are given once, in order, and only by their delivery’s id', async () => {
  const phone = newPhone();
  const { exchange } = await phone.launchApp();
  const id = phone.deliver(Array(11).fill(ARCHIVE), 'same name.tar.gz');

  await expect(exchange.claimFiles(`${id}/..`)).rejects.toThrow();
  expect(await exchange.claimFiles(`1-${crypto.randomUUID()}`)).toEqual([]);
  const [first, second] = await Promise.all([exchange.claimFiles(id), exchange.claimFiles(id)]);
  expect(first.map(({ uri }) => Number(uri.split('/').at(-2)))).toEqual([...Array(11).keys()]);
  expect(second).toEqual([]);
});

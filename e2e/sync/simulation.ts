import { commandNamed } from '@cards/domain/commands/execute';
import { KINDS } from '@cards/domain/links';
import { VIEW_TYPES } from '@cards/domain/records';
import { Refusal } from '@cards/domain/refusal';
import { createFirm } from '@cards/server/testing/client';
import { expect } from 'vitest';
import { Unreachable } from '../../mobile/services/api/client';
import { syncedDevice } from './device';
import { handOf, MOVES } from './moves';
import { seededRandom } from './random';

const STEPS = 120;
const FAULTS = ['offline', 'reply lost', 'sent twice', 'proxy page', 'server error'];
const CLOCK_ERRORS = [0, 0, -3_600_000, 4 * 365 * 86_400_000];
const WEIGHTED_MOVES = [...Object.keys(MOVES), ...Array(4).fill(['createCard', 'editCard', 'editCard']).flat()];

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

function unlessUnreachable(error) {
  if (!(error instanceof Unreachable)) throw error;
}

function makeMove(device, random) {
  const name = random.pick(WEIGHTED_MOVES);
  let args;
  try {
    args = MOVES[name](handOf(random, device.replica));
  } catch (error) {
    if (error instanceof TypeError) return;
    throw error;
  }
  try {
    device.dispatch(name, args);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

/** A card that the server has accepted from this device must never leave its screen while it exists and may be seen. */
function watchForFlicker(device, removedIds) {
  const { replica, outbox } = device.engine;
  const shown = new Map();
  const vanished = [];
  replica.version.subscribe(() => {
    for (const [id, boardId] of shown) {
      if (replica.get('card', id)) continue;
      shown.delete(id);
      if (!removedIds.has(id) && replica.get('board', boardId) && device.kept.has(boardId)) vanished.push(id);
    }
    for (const { id, name, args, subjectId } of outbox.commands) {
      const card = name === 'createCard' && !args.parentCardId && replica.get('card', subjectId);
      if (card && outbox.acceptedIds.includes(id)) shown.set(card.id, card.boardId);
    }
  });
  return vanished;
}

/** Three devices make random edits on a bad link. Throws unless all converge, with each edit applied once or refused. */
export async function simulate(server, seed) {
  const random = seededRandom(seed);
  const { admin, worker, board } = await createFirm(server.url);
  const { workspaceId, roleIds: everyone } = admin.session.user;
  const guarded = await admin.act('createBoard', { name: 'Guarded', stages: ['Only'] });

  const eventWrites = [];
  const removedIds = new Set();
  const onCommit = (committedIn, writes) => {
    for (const { record, removed } of committedIn === workspaceId ? writes : []) {
      if (removed) removedIds.add(record.id);
      else if (record.kind === 'event') eventWrites.push(record.id);
    }
  };
  server.services.writer.on('committed', onCommit);

  const devices = [];
  const flickers = [];
  const watch = (device) => flickers.push(watchForFlicker(device, removedIds));
  for (const member of [admin, worker, await admin.invite('Zoë ’t Hart')]) {
    const device = await syncedDevice(server, member);
    Object.assign(device, { clockError: random.pick(CLOCK_ERRORS), kept: new Set([board.id]) });
    device.fault = () => (random.chance(0.25) ? random.pick(FAULTS) : 'none');
    devices.push(device);
    watch(device);
  }
  const restart = async (device, options?) => watch(await device.restart(options));

  for (let step = 0; step < STEPS; step++) {
    const device = random.pick(devices);
    const { engine } = device;
    const roll = random.below(100);
    if (roll < 55) makeMove(device, random);
    else if (roll < 68) await engine.send(random.pick(['edits', 'edits', 'files'])).catch(unlessUnreachable);
    else if (roll < 80) await engine.pull().catch(unlessUnreachable);
    else if (roll < 90)
      await Promise.all([engine.send('edits'), engine.pull()].map((run) => run.catch(unlessUnreachable)));
    else if (roll < 93) await restart(device, { hydrate: random.chance(0.5) });
    else if (roll < 96) device.writesLeft = random.below(4);
    else {
      const roleIds = random.pick([everyone, []]);
      for (const viewType of VIEW_TYPES) await admin.act('shareBoardView', { id: guarded.id, viewType, roleIds });
    }
    await engine.outbox.written();
    if (device.writesLeft < 0) await restart(device);
  }

  for (const device of devices) {
    await restart(device);
    device.fault = () => 'none';
    await device.sync();
  }
  server.services.writer.off('committed', onCommit);

  expect(flickers.flat(), 'cards that vanished').toEqual([]);
  expect(eventWrites.length, 'no event is written twice').toBe(new Set(eventWrites).size);
  for (const device of devices) await expectSettled(server, device);
}

async function expectSettled(server, device) {
  await device.sync();
  const truth = await device.member.pullAll();
  const expectTruth = () => {
    for (const kind of KINDS) expect(byId(device.replica.all(kind)), kind).toEqual(byId(truth.all(kind)));
  };
  expectTruth();
  await device.restart();
  expectTruth();
  expect(device.engine.outbox.commands).toEqual([]);

  const { db } = server.services.database;
  const receipts = await db.selectFrom('receipts').selectAll().where('userId', '=', device.member.id).execute();
  const outcomes = new Map(receipts.map(({ commandId, outcome }) => [commandId, JSON.parse(outcome)]));
  const told = new Set(device.refused.map(({ command }) => command.id));
  for (const { id, name } of device.queued.values()) {
    expect(outcomes.has(id), `${name} reached the server`).toBe(true);
    if (commandNamed(name).quiet) continue;
    expect(told.has(id), `${name} is reported if and only if it was refused`).toBe('refusal' in outcomes.get(id));
  }
  const soon = new Date(Date.now() + 1000).toISOString();
  expect(truth.all('event').filter(({ createdAt }) => createdAt > soon)).toEqual([]);
}

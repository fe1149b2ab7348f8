import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { analysesLeft } from '@menu-calories/core';
import fc from 'fast-check';
import { openStore } from '../../store/store';
import { describeOnEachDatabase } from '../../testing/databases';
import { readStanding, syncReceipt } from './entitlements';
import { makeItFit } from './makeItFit';
import { cancel, charge, findAnalysis, LEASE_MS, release, renew, reserve } from './reservations';
import { deleteInstallData, RETENTION_MS, sweepExpired } from './retention';

const FINDINGS = { dishes: [{ id: 'a' }, { id: 'b' }] };
const DAY_MS = 86_400_000;

/** A refusal as its code, so that it can be compared like any other outcome. */
const orCode = (promise) => promise.catch((error) => error.failure?.errorCode ?? Promise.reject(error));

describeOnEachDatabase('quota', (createDatabase) => {
  let db;
  before(async () => ({ db } = await openStore(await createDatabase())));
  after(() => db.destroy());

  /** An install with a clock of its own. */
  function newInstall(start = '2027-01-31T10:00:00Z') {
    const installId = randomUUID();
    const key = (id) => ({ install_id: installId, id });
    const install = {
      now: Date.parse(start),
      reserve: (id = randomUUID()) => orCode(reserve(db, key(id), install.now)),
      charge: ({ reservation }) => orCode(charge(db, reservation, FINDINGS, install.now)),
      cancel: (id) => cancel(db, key(id), install.now),
      fit: (id, dishId, changes = [{ dishId, label: randomUUID() }]) =>
        orCode(makeItFit(db, key(id), dishId, () => changes, install.now)),
      buy: (plan, id = randomUUID()) => syncReceipt(db, installId, { id, plan }, install.now),
      deleteData: () => deleteInstallData(db, installId, install.now),
      row: (id) => findAnalysis(db, key(id)),
      entitlement: async () => (await readStanding(db, installId, install.now)).entitlement,
      left: async () => analysesLeft(await install.entitlement()),
      async scan(count = 1) {
        const ids = Array.from({ length: count }, () => randomUUID());
        for (const id of ids) assert.equal(await install.charge(await install.reserve(id)), undefined);
        return ids;
      },
    };
    return install;
  }

  test('three are free, and a finished id is replayed even with none left', async () => {
    const install = newInstall();
    const [first] = await install.scan(3);
    assert.equal(await install.reserve(), 'quota_exhausted');
    assert.deepEqual(await install.reserve(first), { kind: 'replay', findings: FINDINGS });
    assert.equal((await newInstall().reserve(first)).kind, 'reserved');
  });

  test('of twenty reservations at once, three get through', async () => {
    const install = newInstall();
    const claims = await Promise.all(Array.from({ length: 20 }, () => install.reserve()));
    assert.equal(claims.filter(({ kind }) => kind === 'reserved').length, 3);
    assert.equal(await install.left(), 3);
  });

  test('a reservation left by a crash runs out, and its holder can then neither charge nor release', async () => {
    const install = newInstall();
    const stale = await install.reserve('x');
    install.now += LEASE_MS - 1;
    await renew(db, stale.reservation, install.now);
    install.now += LEASE_MS - 1;
    assert.equal((await install.reserve('x')).kind, 'wait');
    install.now += 1;
    const fresh = await install.reserve('x');
    assert.equal(await install.charge(stale), 'busy');
    await release(db, stale.reservation);
    assert.equal(await install.charge(fresh), undefined);
    assert.equal(await install.left(), 2);
  });

  test('a result whose answer was lost is refunded a day later', async () => {
    const install = newInstall();
    const [id] = await install.scan(3);
    install.now += DAY_MS;
    await install.cancel(id);
    assert.equal(await install.left(), 1);
    assert.equal((await install.row(id)).findings, null);
  });

  test('refunds stop at twenty in thirty days', async () => {
    const install = newInstall();
    for (let round = 0; round < 22; round++) await install.cancel((await install.scan())[0]);
    assert.equal(await install.left(), 1);
    install.now += 30 * DAY_MS;
    await install.cancel((await install.scan())[0]);
    assert.equal(await install.left(), 1);
  });

  test('a yearly plan gives sixty each month, with nothing carried over', async () => {
    const install = newInstall();
    assert.equal((await install.buy('yearly')).periodEnd, '2027-02-28T10:00:00.000Z');
    const [january] = await install.scan(60);
    assert.equal(await install.reserve(), 'quota_exhausted');
    install.now = Date.parse('2027-02-28T10:00:00Z');
    await install.scan();
    await install.cancel(january);
    const { periodEnd, usedThisPeriod, freeUsed } = await install.entitlement();
    assert.deepEqual([periodEnd, usedThisPeriod, freeUsed], ['2027-03-31T10:00:00.000Z', 1, 0]);
    install.now = Date.parse('2028-01-31T09:59:59Z');
    assert.equal(await install.left(), 60);
    install.now += 1000;
    assert.equal(await install.left(), 3);
  });

  test('a receipt does not renew, unused free analyses return, and a new purchase starts afresh', async () => {
    const install = newInstall();
    await install.scan();
    await install.buy('monthly', 'first');
    await install.scan(2);
    install.now += 40 * DAY_MS;
    assert.equal((await install.buy('monthly', 'first')).isPlus, false);
    assert.equal(await install.left(), 2);
    assert.equal((await install.buy('monthly')).periodStart, new Date(install.now).toISOString());
    assert.equal(await install.left(), 60);
  });

  test('neither syncing again nor buying during Plus resets usage', async () => {
    const install = newInstall();
    await install.buy('monthly', 'first');
    await install.scan(2);
    install.now += DAY_MS;
    const before = await install.entitlement();
    assert.deepEqual(await install.buy('yearly', 'first'), before);
    assert.deepEqual(await install.buy('yearly'), { ...before, plan: 'yearly' });
  });

  test('Make It Fit locks one dish, only on success, and ends the refund', async () => {
    const install = newInstall();
    const [id] = await install.scan();
    assert.equal(await install.fit(id, 'missing'), 'not_found');
    assert.equal(await install.fit(id, 'a', []), 'invalid_request');
    const race = await Promise.all([install.fit(id, 'a'), install.fit(id, 'b')]);
    const winner = race.find(Array.isArray);
    assert.ok(race.includes('already_used'));
    assert.deepEqual(await install.fit(id, winner[0].dishId), winner);
    await install.deleteData();
    await install.cancel(id);
    assert.equal(await install.left(), 2);
  });

  test('deleting an install’s data drops its results, those in progress too, and keeps its count', async () => {
    const [install, neighbour] = [newInstall(), newInstall()];
    const [[id], [kept]] = [await install.scan(), await neighbour.scan()];
    await install.fit(id, 'a');
    const running = await install.reserve();
    await install.deleteData();
    const { findings, fit } = await install.row(id);
    assert.deepEqual(
      [findings, fit, await install.charge(running), await install.left()],
      [null, null, 'cancelled', 2],
    );
    assert.equal((await neighbour.reserve(kept)).kind, 'replay');
  });

  test('after a year the dishes go and the charge stays', async () => {
    const install = newInstall('2020-01-01T00:00:00Z');
    const [old] = await install.scan();
    await install.cancel('unsent');
    install.now += RETENTION_MS;
    const [recent] = await install.scan();
    assert.deepEqual([await sweepExpired(db, install.now), await sweepExpired(db, install.now)], [true, false]);
    assert.deepEqual([await install.fit(old, 'a'), await install.reserve(old)], ['expired', 'expired']);
    assert.equal(await install.row('unsent'), undefined);
    assert.equal((await install.reserve(recent)).kind, 'replay');
    assert.equal(await install.left(), 1);
  });

  test('in any order of events, the count is the results held and never passes the limit', async () => {
    const action = fc.constantFrom('reserve', 'reserve', 'charge', 'charge', 'scan', 'release', 'cancel', 'idle');
    const batches = fc.array(fc.array(fc.tuple(action, fc.constantFrom(...'abcde')), { minLength: 1, maxLength: 3 }), {
      minLength: 5,
      maxLength: 15,
    });
    const property = fc.asyncProperty(batches, async (events) => {
      const install = newInstall();
      const [claims, charged, cancelled] = [[], [], new Set()];
      const claimsOf = (id) => claims.filter(({ reservation }) => reservation?.id === id);
      const actions = {
        reserve: async (id) => claims.push(await install.reserve(id)),
        async charge(id) {
          for (const claim of claimsOf(id)) if ((await install.charge(claim)) === undefined) charged.push(id);
        },
        scan: (id) => actions.reserve(id).then(() => actions.charge(id)),
        release: (id) => Promise.all(claimsOf(id).map(({ reservation }) => release(db, reservation))),
        cancel: (id) => install.cancel(id).then(() => cancelled.add(id)),
        idle: () => (install.now += LEASE_MS),
      };
      for (const simultaneous of events) {
        await Promise.all(simultaneous.map(([name, id]) => actions[name](id)));
        const { freeUsed } = await install.entitlement();
        assert.equal(freeUsed, charged.filter((id) => !cancelled.has(id)).length);
        assert.ok(freeUsed <= 3);
      }
    });
    await fc.assert(property, { seed: 8, numRuns: 60 });
  });
});

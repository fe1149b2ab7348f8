import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../../store/tables';
import type { Findings } from '../findings';
import { Refusal } from '../refusal';
import { charge, release, renew, reserve, type AnalysisKey, type Reservation } from './reservations';

const POLL_MS = { first: 100, longest: 1000 };
const HEARTBEAT_MS = 2000;

type Work = (signal: AbortSignal) => Promise<Findings>;

/** The heartbeat keeps the lease, and is how a cancel that reached another replica stops the work here. */
async function runReserved(db: Database, reservation: Reservation, work: Work, signal: AbortSignal): Promise<Findings> {
  const lost = new AbortController();
  const heartbeat = setInterval(() => {
    // If the database is away, the charge finds out whether the reservation outlived that.
    renew(db, reservation, Date.now()).catch((error) => error instanceof Refusal && lost.abort(error));
  }, HEARTBEAT_MS);
  try {
    const findings = await work(AbortSignal.any([signal, lost.signal]));
    signal.throwIfAborted();
    await charge(db, reservation, findings, Date.now());
    return findings;
  } catch (error) {
    // If this fails too, the lease runs out.
    await release(db, reservation).catch(() => {});
    throw error;
  } finally {
    clearInterval(heartbeat);
  }
}

/**
 * Runs `work` against the install's quota, and charges only if it succeeds. An id that is done is replayed free, and
 * one that is running is waited for. They meet in the database, so it does not matter which replica has which.
 */
export async function runMetered(db: Database, key: AnalysisKey, work: Work, signal: AbortSignal): Promise<Findings> {
  for (let pause = POLL_MS.first; ; pause = Math.min(2 * pause, POLL_MS.longest)) {
    signal.throwIfAborted();
    const claim = await reserve(db, key, Date.now());
    if (claim.kind === 'replay') return claim.findings;
    if (claim.kind === 'reserved') return runReserved(db, claim.reservation, work, signal);
    await sleep(pause);
  }
}

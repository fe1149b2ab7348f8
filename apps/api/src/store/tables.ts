import type { Plan } from '@menu-calories/core';
import type { Kysely } from 'kysely';

/** Times are epoch milliseconds, which both databases store and compare alike. */
export interface Tables {
  /** A row for each install, which a transaction locks before it reads or changes that install's quota. */
  installs: { id: string; created_at: number };
  analyses: {
    install_id: string;
    id: string;
    /** Every `done` row is one charge. There is no counter that could drift from them. */
    state: 'running' | 'done' | 'cancelled';
    /** What pays for it: "free", or "plus:" and the start of the period. */
    allowance: string | null;
    /** Tells the request that holds a running row from one whose lease ran out. */
    attempt: string | null;
    lease_ends_at: number | null;
    created_at: number;
    /** JSON. Null once it has expired or been deleted. */
    findings: string | null;
    /** JSON: the dish that Make It Fit was used on, and its changes. It goes when the findings go. */
    fit: string | null;
    fitted_at: number | null;
    refunded_at: number | null;
  };
  receipts: {
    install_id: string;
    id: string;
    plan: Plan;
    /** The moment from which its months are counted. */
    counted_from: number;
    ends_at: number;
  };
  /** Written by rate-limiter-flexible, on PostgreSQL. */
  rate_limits: { key: string; points: number; expire: number | null };
}

export type Database = Kysely<Tables>;

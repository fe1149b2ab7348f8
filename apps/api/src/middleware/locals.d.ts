declare namespace Express {
  interface Locals {
    /** The caller's install id, hashed. */
    installId: string;
    /** Aborts when the caller has gone. */
    left: AbortSignal;
    /** What the request's log line says beyond its route and status. Nothing about a diner belongs here. */
    logged: Record<string, unknown>;
  }
}

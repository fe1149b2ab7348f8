import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { describeIssues } from '../services/refusal';

type Environment = Record<string, string | undefined>;

export interface ReaderConfig {
  modelDir?: string;
  threads?: number;
}

export interface DatabaseConfig {
  dataDir: string;
  databaseUrl?: string;
}

export interface RateConfig {
  uploadsPerInstall: number;
  uploadsPerAddress: number;
}

export interface UploadLimits {
  /** How long a body may pause. */
  stallMs: number;
  /** Of all the uploads that this process holds, arriving, waiting or being read. */
  heldBytes: number;
  /** From the end of the upload to the answer: inside the app's 60 s, so that it hears why. */
  deadlineMs: number;
}

export interface ServerConfig extends ReaderConfig, DatabaseConfig, RateConfig, UploadLimits {
  host: string;
  port: number;
  threads: number;
  queueLimit: number;
  mealPhotos: boolean;
  sandboxBilling: boolean;
  /** A count of hops, or the proxies' addresses. */
  trustProxy: number | string;
  logLevel: string;
}

const UPLOAD_LIMITS: UploadLimits = { stallMs: 10_000, heldBytes: 256_000_000, deadlineMs: 45_000 };

/** At a second or two a scan, the last in a full queue is still answered before the deadline. */
const QUEUE_PLACES_PER_WORKER = 16;

const count = z.coerce.number().int().positive();

const readerSchema = z.object({ MODEL_DIR: z.string().optional(), WORKERS: count.max(256).optional() });

const serverSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://')
    .optional(),
  BILLING_MODE: z.string().optional(),
  MEAL_PHOTOS: z.enum(['on', 'off']).default('on'),
  QUEUE_LIMIT: count.optional(),
  UPLOADS_PER_INSTALL: count.default(30),
  UPLOADS_PER_ADDRESS: count.default(300),
  TRUST_PROXY: z
    .string()
    .refine((text) => text !== 'true', 'must be how many proxies stand in front, or their addresses')
    .transform((text) => (/^\d+$/.test(text) ? Number(text) : text))
    .default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

/** An empty value counts as unset. */
function read<T>(schema: z.ZodType<T>, env: Environment): T {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!parsed.success) throw new Error(`Bad setting. ${describeIssues(parsed.error)}`);
  return parsed.data;
}

export function readReaderConfig(env: Environment = process.env): ReaderConfig {
  const settings = read(readerSchema, env);
  return { modelDir: settings.MODEL_DIR, threads: settings.WORKERS };
}

export function readServerConfig(env: Environment = process.env): ServerConfig {
  const { modelDir, threads = availableParallelism() } = readReaderConfig(env);
  const settings = read(serverSchema, env);
  return {
    ...UPLOAD_LIMITS,
    modelDir,
    threads,
    host: settings.HOST,
    port: settings.PORT,
    dataDir: settings.DATA_DIR,
    databaseUrl: settings.DATABASE_URL,
    sandboxBilling: settings.BILLING_MODE === 'sandbox',
    mealPhotos: settings.MEAL_PHOTOS === 'on',
    queueLimit: settings.QUEUE_LIMIT ?? QUEUE_PLACES_PER_WORKER * threads,
    uploadsPerInstall: settings.UPLOADS_PER_INSTALL,
    uploadsPerAddress: settings.UPLOADS_PER_ADDRESS,
    trustProxy: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL,
  };
}

import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import envPaths from 'env-paths';
import { z } from 'zod';

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  'must be true, or addresses such as 10.0.0.5 or 10.0.0.0/8 separated by commas',
);

const PROXY_WORDS: Record<string, string[]> = {
  true: ['loopback', 'uniquelocal'],
  1: ['loopback', 'uniquelocal'],
  false: [],
  0: [],
};

const variables = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  CRM_DATA_DIR: z.string().default(envPaths('sales-crm', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  CRM_TLS_CERT: z.string().optional(),
  CRM_TLS_KEY: z.string().optional(),
  CRM_TRUST_PROXY: z
    .string()
    .default('false')
    .transform((value) => PROXY_WORDS[value] ?? value.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddress)),
  CRM_REGISTRATION: z.enum(['open', 'closed'], 'must be open or closed').default('open'),
});

function naming<Result>(setting: string, read: () => Result) {
  try {
    return read();
  } catch (error) {
    throw new Error(`${setting}: ${(error as Error).message}`);
  }
}

function readCertificate(certFile?: string, keyFile?: string) {
  if (!certFile && !keyFile) return undefined;
  if (!certFile || !keyFile) throw new Error('CRM_TLS_CERT and CRM_TLS_KEY: set both or neither');
  const pair = {
    cert: naming('CRM_TLS_CERT', () => readFileSync(certFile)),
    key: naming('CRM_TLS_KEY', () => readFileSync(keyFile)),
  };
  naming('CRM_TLS_CERT and CRM_TLS_KEY are not a PEM certificate with its key', () => createSecureContext(pair));
  return pair;
}

/** Reads the server's settings from environment variables. An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const result = variables.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!result.success)
    throw new Error(result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'));
  const { data } = result;
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: data.CRM_DATA_DIR,
    databaseUrl: data.DATABASE_URL,
    certificate: readCertificate(data.CRM_TLS_CERT, data.CRM_TLS_KEY),
    trustedProxies: data.CRM_TRUST_PROXY,
    registration: data.CRM_REGISTRATION,
    /** No variable sets this: only the demo for phones does. */
    allowsPlainHttp: false,
  };
}

export type Settings = ReturnType<typeof readSettings>;

import envPaths from 'env-paths';
import { z } from 'zod';

const variables = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  CRM_DATA_DIR: z.string().default(envPaths('sales-crm', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
});

/** Reads the server's settings from environment variables. An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const result = variables.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!result.success)
    throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'));
  const { PORT, HOST, CRM_DATA_DIR, DATABASE_URL } = result.data;
  return { port: PORT, host: HOST, dataDir: CRM_DATA_DIR, databaseUrl: DATABASE_URL };
}

export type Settings = ReturnType<typeof readSettings>;

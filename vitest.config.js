import { defineConfig } from 'vitest/config';

const patient = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      // Components and phone-only code run under Jest, from mobile/tests.
      {
        test: {
          ...patient,
          name: 'node',
          // As in the built server.
          setupFiles: ['zod/compile'],
          include: ['{core,server,tests}/**/*.test.ts'],
          exclude: ['tests/operations', '**/node_modules'],
        },
      },
      // These start and kill real server processes, and need PostgreSQL installed.
      { test: { ...patient, name: 'operations', include: ['tests/operations/*.test.ts'], testTimeout: 600_000 } },
    ],
  },
});

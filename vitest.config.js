import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Components and phone-only code run under Jest, as mobile/tests/*.test.tsx.
    include: ['{core,server,tests}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

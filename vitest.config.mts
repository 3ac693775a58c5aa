import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,engine,app,server,dev}/src/**/*.test.ts', 'test/**/*.test.ts'],
    // Importing the engine and the server for each file would take longer than most files' tests.
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
  },
});

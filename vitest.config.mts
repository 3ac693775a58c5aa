import { defineConfig } from 'vitest/config';

const WITH_SERVER = ['test/{account,sync}/*.test.ts', 'test/*/sync.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'phone',
          include: ['{core,engine,app,server,dev}/src/**/*.test.ts', 'test/**/*.test.ts'],
          exclude: WITH_SERVER,
        },
      },
      // These share their modules: loading server and engine anew costs as much as a file's tests.
      { extends: true, test: { name: 'server', include: WITH_SERVER, isolate: false } },
    ],
  },
});

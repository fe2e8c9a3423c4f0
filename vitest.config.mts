import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['{src,test,dev}/**/*.test.ts'],
    setupFiles: ['test/seedProperties.ts'],
    testTimeout: 120_000,
  },
});

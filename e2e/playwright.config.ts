// The browser tests, and the scenes as a check of every screen with axe.
import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium';

export default defineConfig({
  projects: [
    // A scene is about where things come to rest, so it does not wait for them to move there.
    { name: 'scenes', testMatch: 'scenes/*.scenes.ts', use: { reducedMotion: 'reduce' } },
    { name: 'tests', testMatch: 'tests/*.spec.ts' },
  ],
  globalSetup: './support/web-export.ts',
  outputDir: 'test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-quic',
        '--disable-gpu',
        '--font-render-hinting=none',
      ],
      env: { ...process.env, FONTCONFIG_FILE: `${import.meta.dirname}/support/fonts.conf` },
    },
  },
});

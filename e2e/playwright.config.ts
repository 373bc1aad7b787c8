// The browser tests, and the scenes as a check of every screen with axe.
import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium';

const UNWANTED_FEATURES = [
  // Every context would load two hidden pages for its address bar, which cost as much as the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, which has these for steady runs and no calls home.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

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
        `--disable-features=${UNWANTED_FEATURES.join()}`,
        '--font-render-hinting=none',
      ],
      env: { ...process.env, FONTCONFIG_FILE: `${import.meta.dirname}/support/fonts.conf` },
    },
  },
});

// The scenes, with their pictures saved in screenshots/.
import { defineConfig } from '@playwright/test';
import tests from './playwright.config';

export default defineConfig(tests, {
  use: { deviceScaleFactor: 2, picturesFolder: `${import.meta.dirname}/../screenshots` },
});

const {defineConfig} = require('@playwright/test');
const which = require('which');

const PORT = 8097;
const BASE_URL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  timeout: 300_000,
  expect: {timeout: 15_000},
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-first-run',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  projects: [
    {name: 'flows', testDir: 'e2e/flows'},
    {name: 'screenshots', testDir: 'e2e/screenshots'},
    {name: 'benchmark', testDir: 'bench/screens'},
  ],
  webServer: {
    command: `npm run build:preview && npx http-server dev/build -a 127.0.0.1 -p ${PORT} --silent`,
    env: {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    url: BASE_URL,
    timeout: 900_000,
    reuseExistingServer: !process.env.CI,
  },
});

import { execSync } from 'node:child_process'
import { defineConfig } from '@playwright/test'

const executablePath = process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim()

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 10_000,
    // A worker would hide requests from the tests that intercept them. The offline tests turn it on.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-quic'] },
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 }, hasTouch: true } },
    { name: 'desk', use: { viewport: { width: 1440, height: 900 } } },
  ],
})

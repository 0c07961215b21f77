import { readFileSync } from 'node:fs'
import { pagesOf } from '../../apps/server/test/samples.ts'

export const button = (scope, name) => scope.getByRole('button', { name, exact: true })
export const link = (scope, name) => scope.getByRole('link', { name })
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true })

/** Screens beneath the current one stay in the page, hidden. */
export const shown = (scope, text) => scope.getByText(text, { exact: true }).filter({ visible: true })

export const dialog = (page) => page.getByRole('dialog')

export async function openTab(page, name) {
  await link(page.getByRole('navigation'), new RegExp(`^${name}`)).click()
}

export async function choose(page, label, choice) {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click()
  await page.getByRole('radio', { name: choice, exact: true }).click()
}

export async function fromMenu(page, action) {
  await button(page, 'More actions').click()
  await button(page, action).click()
}

export async function pickFile(page, trigger, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()])
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) })
}

/** The text of the PDF that a tap downloads. */
export async function downloadedText(page, trigger) {
  const [download] = await Promise.all([page.waitForEvent('download'), trigger.click()])
  return (await pagesOf(readFileSync(await download.path()))).join(' ')
}

/** Starts counting taps, and gives how to read the count. */
export async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0
    document.addEventListener('pointerdown', () => window.taps++, true)
  })
  return () => page.evaluate(() => window.taps)
}

/** Records a sale's next step with its main button. A deed with no follow-up behind it needs confirming. */
export async function recordStep(page, name, { confirm = name === 'Record deed' } = {}) {
  await button(page, name).click()
  await button(dialog(page), name).click()
  if (confirm) {
    await page.getByRole('checkbox', { name: 'Record it all the same' }).click()
    await button(dialog(page), name).click()
  }
  await dialog(page).waitFor({ state: 'hidden' })
}

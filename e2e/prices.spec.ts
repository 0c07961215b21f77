import { readFileSync } from 'node:fs'
import { png } from '../apps/server/test/samples.ts'
import { addContact, expect, file, signIn, test } from './support/fixtures.ts'
import { button, choose, dialog, downloadedText, field, fromMenu, link, shown } from './support/screen.ts'

const tick = (page, lot) => page.getByRole('checkbox', { name: new RegExp(`^${lot}\\b`) })
const line = (page, name) => page.getByRole('group', { name, exact: true })

test('an admin raises every price that nothing holds, after a preview that a colleague outdates', async ({
  page,
  org,
}) => {
  const project = await org.addProject()
  const units = []
  // More than the list's first page.
  for (let count = 0; count < 52; count++) units.push(await org.addUnit(project))
  await org.admin.post('/options', { unitId: units[0].id, contactId: (await addContact(org.admin)).id })
  await signIn(page, org.admin)
  await page.goto(`/projects/${project.id}`)
  await button(page, 'Manage prices').click()
  await expect(tick(page, 'A1')).toBeDisabled()
  await expect(shown(page, '1 with an option or a sale is left out.')).toBeVisible()
  await button(page, 'Select all (51)').click()
  await tick(page, 'A2').click()
  await button(page, 'Change prices').click()
  await field(page, 'Raise by').fill('2,5')
  await choose(page, 'Rounding', 'Nearest €1,000')
  await expect(line(page, 'A3')).toContainText('€300,000€4,762/m²€308,000€4,889/m²')
  await expect(shown(page, '+€400,000 (+2.67%)')).toBeVisible()

  await org.admin.patch(`/units/${units[2].id}`, { price: 200_000_00 })
  await button(page, 'Change 50 prices').click()
  await expect(dialog(page).getByRole('alert')).toContainText('A colleague has just changed this.')
  await button(page, 'Update the preview').click()
  await button(page, 'Change 50 prices').click()
  await expect(link(page, /^A3\b/)).toContainText('€205,000')
  const { items } = await org.admin.get('/units?limit=200')
  expect(items.map(({ price }) => price / 100)).toEqual([
    300_000,
    300_000,
    205_000,
    ...Array(49).fill(308_000),
  ])
})

test('a unit is lowered by an amount, withheld with a reason and put back on sale', async ({ page, org }) => {
  const unit = await org.addUnit(await org.addProject())
  const select = async (action) => {
    await button(page, 'Manage prices').click()
    await tick(page, 'A1').click()
    await button(page, action).click()
  }
  await signIn(page, org.admin)
  await page.goto(`/projects/${unit.projectId}`)
  await select('Change prices')
  await page.getByRole('radio', { name: 'In €' }).click()
  await field(page, 'Raise by').fill('1,25 K€')
  await page.getByRole('radio', { name: 'Lower' }).click()
  await button(page, 'Change 1 price').click()
  await expect(link(page, /^A1/)).toContainText('€298,750')

  await select('Withhold from sale')
  await field(page, 'Reason').fill('Show flat')
  await button(page, 'Withhold 1 unit').click()
  await link(page, /^A1/).click()
  await expect(shown(page, 'Show flat')).toBeVisible()

  await page.goto(`/projects/${unit.projectId}`)
  await select('Put back on sale')
  await button(page, 'Put 1 unit on sale').click()
  await expect(link(page, /^A1/)).toContainText('Available')
})

test('a parking is attached from its home, is on its sheet, and is detached', async ({ page, org }) => {
  const project = await org.addProject()
  const home = await org.addUnit(project)
  const parking = await org.addUnit(project, { lot: 'P1', type: 'parking', price: 15_000_00 })
  await signIn(page, org.admin)
  await page.addInitScript(() => Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }))
  await page.goto(`/units/${home.id}`)
  await button(page, 'Attach a parking or cellar').click()
  await button(page, 'Parking P1 · €15,000').click()
  await expect(shown(page, '€315,000')).toBeVisible()
  await button(page, 'More actions').click()
  expect(await downloadedText(page, button(page, 'Unit sheet (PDF)'))).toContain(
    'Total price with VAT: €315,000',
  )
  await button(page, 'Detach Parking P1').click()
  await expect(link(page, /Parking P1/)).toBeHidden()
  expect((await org.admin.get(`/units/${parking.id}`)).homeId).toBeNull()
})

test('staff print the price list and export what the filters find, but manage no price', async ({
  page,
  org,
}) => {
  const project = await org.addProject()
  await org.addUnit(project)
  await org.addUnit(project, { type: 'T4' })
  await signIn(page, await org.addUser('staff', { projectIds: [project.id] }))
  await page.addInitScript(() => Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }))
  await page.goto(`/projects/${project.id}`)
  expect(await downloadedText(page, button(page, 'Price list (PDF)'))).toMatch(/A1 T3.*A2 T4/)
  await expect(button(page, 'Manage prices')).toBeHidden()

  await button(page, 'Type').click()
  await tick(page, 'T4').click()
  await page.keyboard.press('Escape')
  const [download] = await Promise.all([page.waitForEvent('download'), fromMenu(page, 'Export as CSV')])
  expect(readFileSync(await download.path(), 'utf8').match(/\bA\d\b/g)).toEqual(['A2'])
})

test('plans go to their lots, a doubtful one is asked about, and a bad one stops no other', async ({
  page,
  org,
}) => {
  const project = await org.addProject()
  const first = await org.addUnit(project)
  for (const lot of ['A2', 'A3', 'A10']) await org.addUnit(project, { lot })
  const { planUrl } = await org.admin.post(`/units/${first.id}/plan`, file('old.png', png()))
  await signIn(page, org.admin)
  await page.goto(`/projects/${project.id}`)
  await fromMenu(page, 'Add plans')
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose the plans').click(),
  ])
  const files = { 'Plan A1.png': png(), 'lot_a-02.png': 'no picture', 'A3 ou A10.png': png() }
  await chooser.setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'image/png',
      buffer: Buffer.from(content),
    })),
  )

  await expect(line(page, 'Plan A1.png')).toContainText('Replaces the current plan')
  await expect(line(page, 'A3 ou A10.png')).toContainText('Perhaps A3, A10.')
  await button(page, 'Lot, Choose…').click()
  await page.getByRole('button', { name: /^A10 ·/ }).click()
  await button(page, 'Upload 3 plans').click()
  await expect(line(page, 'lot_a-02.png')).toContainText('Choose a PDF')
  await expect(shown(page, '2 plans saved')).toBeVisible()
  await button(page, 'Done').click()
  const { items } = await org.admin.get('/units')
  expect(items.filter((unit) => unit.planUrl && unit.planUrl !== planUrl).map(({ lot }) => lot)).toEqual([
    'A1',
    'A10',
  ])
})

import { readFileSync } from 'node:fs'
import { sample } from '../apps/server/test/samples.ts'
import { addContact, expect, PASSWORD, signIn, test, uniqueEmail } from './support/fixtures.ts'
import { button, choose, countTaps, field, fromMenu, link, pickFile, shown } from './support/screen.ts'

const pick = (page, name, content = sample(name)) =>
  pickFile(page, button(page, 'Choose a file'), name, content)

async function openImport(page, org) {
  const project = await org.addProject()
  await signIn(page, org.admin)
  await page.goto(`/projects/${project.id}/import`)
  await button(page, 'Choose a file').waitFor()
  const units = async (...fields) =>
    (await org.admin.get(`/units?projectId=${project.id}`)).items
      .map((unit) => ['lot', ...fields].map((name) => unit[name]).join(' '))
      .toSorted()
  return { project, units }
}

async function drop(page, name, content) {
  const dataTransfer = await page.evaluateHandle(
    ([fileName, bytes]) => {
      const transfer = new DataTransfer()
      transfer.items.add(new File([new Uint8Array(bytes)], fileName))
      return transfer
    },
    [name, [...Buffer.from(content)]],
  )
  await page.dispatchEvent('body', 'drop', { dataTransfer })
}

test('a new organization gets from the set-up link to its first option in at most 20 taps', async ({
  page,
  setupCode,
}) => {
  const type = async (input, text) => {
    await input.click()
    await input.fill(text)
  }
  await page.goto(`/setup?code=${setupCode}`)
  const taps = await countTaps(page)
  await field(page, 'Organization name').fill('Atelier Habitat')
  await page.getByRole('radio', { name: /French off-plan law/ }).click()
  await type(field(page, 'Your name'), 'Camille Morel')
  await type(field(page, 'E-mail'), uniqueEmail())
  await type(field(page, 'Choose a password'), PASSWORD)
  await page.keyboard.press('Enter')

  await expect(shown(page, 'No projects yet')).toBeVisible()
  await link(page, 'Name your first project').click()
  await field(page, 'Name').fill('Côté Canal')
  await type(field(page, 'City'), 'Rennes')
  await choose(page, 'Delivery', `Q3 ${new Date().getFullYear() + 1}`)
  await button(page, 'Create project').click()

  await link(page, 'Import a price grid').last().click()
  await pick(page, 'grid-french-excel.csv')
  await expect(shown(page, 'Left out as totals, remarks or other sheets')).toBeVisible()
  await button(page, 'Import 6 units').click()

  await link(page, /A11/).click()
  await button(page, 'Place option').click()
  await page.getByRole('searchbox', { name: 'Name, e-mail or phone' }).fill('Hélène Wójcik')
  await button(page, 'New contact').click()
  await type(field(page, 'E-mail'), uniqueEmail())
  await button(page, 'Save contact').click()
  await button(page, 'Confirm option').click()
  await expect(link(page, /Option for Hélène Wójcik/)).toBeVisible()
  expect(await taps()).toBeLessThanOrEqual(20)

  await page.goto('/stock')
  await expect(shown(page, '2 of 3 done')).toBeVisible()
  await link(page, 'Invite your team').click()
  await button(page, 'Invite a user').click()
  await field(page, 'Name').fill('Julien Le Goff')
  await field(page, 'E-mail').fill(uniqueEmail())
  await button(page, 'Create invitation').click()
  await button(page, 'Done').click()
  await page.goBack()
  await expect(link(page, /Côté Canal/)).toBeVisible()
  await expect(shown(page, 'Get ready to sell')).toBeHidden()
})

test('the first steps stay hidden once dismissed', async ({ page, org }) => {
  await signIn(page, org.admin)
  await page.goto('/stock')
  await button(page, 'Hide these steps').click()
  await page.reload({ waitUntil: 'networkidle' })
  await expect(link(page, 'Create a project')).toBeVisible()
  await expect(shown(page, 'Get ready to sell')).toBeHidden()
})

test('a grid gives the same six units however it was saved, and nothing the second time', async ({
  page,
  org,
}) => {
  for (const name of ['grid-clean.csv', 'grid-french-excel.csv', 'grid-sheet-per-building.xlsx']) {
    const { project, units } = await openImport(page, org)
    await pick(page, name)
    await expect(page.getByText('€287,450.10')).toBeVisible()
    expect(await units()).toEqual([])
    await button(page, 'Import 6 units').click()
    await expect(link(page, /A21/)).toContainText('€377,000')
    expect(await units('building', 'type', 'floor', 'surfaceM2', 'price', 'orientation', 'status')).toEqual([
      '007 B T1 1 31 16850000 east available',
      '1E02 B T5 3 104.8 51200000 south available',
      'A01 A studio 0 24.5 13900000 north available',
      'A02 A T2 0 44.1 21400000 south-east available',
      'A11 A T3 1 62.35 28745010 south-west available',
      'A21 A T4 2 82 37700000 west available',
    ])
    await page.goto(`/projects/${project.id}/import`)
    await pick(page, 'grid-clean.csv')
    await expect(shown(page, 'Everything in this file is already here.')).toBeVisible()
  }
})

test('an old .xls and wrong lines are explained, and the good lines can go in alone', async ({
  page,
  org,
}) => {
  const { units } = await openImport(page, org)
  await drop(page, 'grille.xls', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'))
  await expect(page.getByRole('alert')).toContainText('save it as .xlsx')

  await drop(page, 'grille.csv', sample('grid-with-errors.csv'))
  await expect(page.getByRole('main')).toContainText(
    /already on line 2.*Line 3.*Write one amount in euros.*Line 4.*Write Studio, T1 to T6.*Line 5/,
  )
  await button(page, /^Import \d units? and leave out 3 lines$/).click()
  await expect.poll(units).toEqual(['A01'])
})

test('running sales come in at their steps', async ({ page, org }) => {
  const { units } = await openImport(page, org)
  await pick(page, 'grid-running-sales.csv')
  await expect(page.getByRole('main')).toContainText(
    /2 running sales.*C02.*Signed.*4 Mar.*C03.*Notary deed.*2 Jun/,
  )
  await button(page, 'Import 5 units').click()
  await expect(shown(page, '5 units imported')).toBeVisible()
  expect(await units('status')).toEqual([
    'C01 available',
    'C02 reserved',
    'C03 sold',
    'C04 withheld',
    'C05 withheld',
  ])
})

test('pasted cells take a corrected matching and an answer about their dates', async ({
  page,
  org,
  wide,
}) => {
  const { units } = await openImport(page, org)
  const cells =
    'Repère;Type;Étage;Surface;Valeur;Client;E-mail;Date\nB1;T2;1;44;214 000;Anne Roux;anne@example.com;03/25/2026'.replaceAll(
      ';',
      '\t',
    )
  if (wide) {
    await page.context().grantPermissions(['clipboard-write'])
    await page.evaluate((text) => navigator.clipboard.writeText(text), cells)
    await page.keyboard.press('ControlOrMeta+V')
  } else {
    await button(page, 'Paste cells').click()
    await field(page, 'Cells').fill(cells)
    await button(page, 'See the preview').click()
  }
  await expect(button(page, 'Match the columns first')).toBeDisabled()
  await choose(page, 'Repère', 'Lot')
  await choose(page, 'Valeur', 'Price with VAT')
  await expect(button(page, 'Answer the question first')).toBeDisabled()
  await page.getByRole('radio', { name: /^Month first/ }).click()
  await expect(page.getByText('25 Mar')).toBeVisible()
  await button(page, 'Import 1 unit').click()
  await expect.poll(() => units('price', 'status')).toEqual(['B1 21400000 reserved'])
})

test('a held unit is repriced only when asked, and a change since the preview is shown first', async ({
  page,
  org,
}) => {
  const { project, units } = await openImport(page, org)
  const [held, free] = [await org.addUnit(project), await org.addUnit(project)]
  await org.admin.post('/options', { unitId: held.id, contactId: (await addContact(org.admin)).id })
  await pick(page, 'prix.csv', 'Lot;Prix\nA1;310 000\nA2;320 000')
  await expect(button(page, 'Import 1 unit and leave out 1 line')).toBeVisible()
  await page.getByRole('radio', { name: 'Change their list price' }).click()
  await expect(shown(page, '€300,000 → €310,000')).toBeVisible()

  await org.admin.patch(`/units/${free.id}`, { price: 305_000_00 })
  await button(page, 'Import 2 units').click()
  await expect(page.getByRole('alert')).toContainText('changed since the preview')
  await expect(shown(page, '€305,000 → €320,000')).toBeVisible()
  await button(page, 'Import 2 units').click()
  await expect.poll(() => units('price')).toEqual(['A1 31000000', 'A2 32000000'])
})

test('contacts come from a spreadsheet or a vCard, and leave with the list’s filters', async ({
  page,
  org,
  wide,
}) => {
  const staff = await org.addUser('staff')
  await signIn(page, staff)
  await page.goto('/contacts')
  const start = () => (wide ? link(page, 'Import').click() : fromMenu(page, 'Import contacts'))
  await start()
  await pick(page, 'contacts-french-excel.csv')
  await button(page, 'Import 4 contacts').click()
  for (const name of ['Loïc Cœur', 'SCI Modèle', '=1+1']) await expect(link(page, name)).toBeVisible()
  expect((await staff.get('/contacts?q=helene')).items).toMatchObject([
    { email: 'helene@example.com', phone: '+33199001234', postcode: '01000', budget: 320_000_00 },
  ])

  await start()
  await pick(
    page,
    'phone.vcf',
    'BEGIN:VCARD\r\nVERSION:3.0\r\nN:Quéré;Maëlys;;;\r\nTEL;TYPE=CELL:0639980001\r\nEND:VCARD\r\n',
  )
  await button(page, 'Import 1 contact').click()
  await expect(link(page, 'Maëlys Quéré')).toContainText('06 39 98 00 01')

  await page.getByRole('main').getByRole('searchbox').fill('quere')
  await expect(link(page, 'Loïc Cœur')).toBeHidden()
  await button(page, wide ? 'Export' : 'More actions').click()
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export as CSV').click()])
  const [, ...lines] = readFileSync(await download.path(), 'utf8')
    .trim()
    .split('\n')
  expect(lines).toEqual([expect.stringContaining('Quéré')])
})

import { addContact, expect, file, signIn, test } from './support/fixtures.ts'
import { button } from './support/screen.ts'

const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
)

const lots = (page) => page.getByRole('link', { name: /^[ABMP]\d+\b/ })

/** In the order in which they are drawn, which a virtual list does not keep in the page's source. */
async function expectLots(page, expected) {
  const drawn = () =>
    lots(page).evaluateAll((links) =>
      links
        .map((link) => ({ lot: /^\w+/.exec(link.innerText)[0], box: link.getBoundingClientRect() }))
        .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
        .map(({ lot }) => lot),
    )
  await expect.poll(drawn).toEqual(expected)
}

async function choose(page, filter, choice) {
  await button(page, filter).click()
  await page.getByRole('checkbox', { name: choice, exact: true }).click()
  await page.keyboard.press('Escape')
}

function show(page, wide, view: 'List' | 'Building') {
  return (
    wide ? page.getByRole('radio', { name: view }) : button(page, `Show the ${view.toLowerCase()}`)
  ).click()
}

async function addStock(org) {
  const project = await org.addProject()
  const add = (lot, type, floor, euros) =>
    org.addUnit(project, { lot, type, floor, building: 'A', price: euros * 100 })
  await add('A2', 'T2', 0, 210_000)
  const optioned = await add('A10', 'T3', 1, 300_000)
  await add('A21', 'T4', 2, 380_000)
  await add('M1', 'house', null, 450_000)
  await add('P1', 'parking', -1, 18_000)
  await org.admin.post('/options', { unitId: optioned.id, contactId: (await addContact(org.admin)).id })
  return project
}

test('an empty stock says what to do next, to each role', async ({ page, org, openPage }) => {
  const partnerPage = await openPage(await org.addUser('partner', { projectIds: [] }))
  await partnerPage.goto('/stock')
  await expect(partnerPage.getByText('Ask the developer to share a project with you.')).toBeVisible()
  await expect(partnerPage.getByRole('link', { name: 'Create a project' })).toBeHidden()

  await signIn(page, org.admin)
  await page.goto('/stock')
  await expect(page.getByText('No projects yet')).toBeVisible()
  await page.getByRole('link', { name: 'Create a project' }).click()
  await expect(page).toHaveURL('/projects/new')

  const project = await org.addProject()
  await page.goto(`/projects/${project.id}`)
  await expect(page.getByText('No units yet')).toBeVisible()
  await page.getByRole('link', { name: 'Add unit' }).last().click()
  await expect(page).toHaveURL(`/projects/${project.id}/units/new`)
})

test('the dashboard counts homes, and a project shows them as a list and as a building', async ({
  page,
  org,
  wide,
}) => {
  await addStock(org)
  await signIn(page, org.admin)
  await page.goto('/stock')
  await expect(page.getByRole('group', { name: '3 Available' })).toBeVisible()
  await expect(page.getByRole('group', { name: '1 Optioned' })).toBeVisible()
  await page.getByRole('link', { name: /Les Jardins/ }).click()

  if (!wide) await show(page, wide, 'Building')
  await expectLots(page, ['A21', 'A10', 'A2', 'M1', 'P1'])
  for (const name of ['Building A', 'Houses', 'Parkings and cellars'])
    await expect(page.getByRole('heading', { name })).toBeVisible()

  await show(page, wide, 'List')
  await expectLots(page, ['A2', 'A10', 'A21', 'M1', 'P1'])
  if (wide) {
    await button(page, 'Sort by Price').click()
    await expectLots(page, ['P1', 'A2', 'A10', 'A21', 'M1'])
  }

  await page.getByRole('link', { name: /^A10/ }).click()
  await expect(page).toHaveURL(wide ? /selected=/ : /\/units\//)
  await page.reload()
  await expect(page.getByRole('heading', { name: 'Lot A10' })).toBeVisible()
  await expect(page.getByText('Option for Hélène Lefèvre')).toBeVisible()
})

test('each filter narrows a project’s units, and is kept on the way back', async ({ page, org, wide }) => {
  const project = await addStock(org)
  await signIn(page, org.admin)
  await page.goto(`/projects/${project.id}`)

  for (const [filter, choice, lot] of [
    ['Type', 'T4', 'A21'],
    ['Floor', 'Ground floor', 'A2'],
    ['Status', 'Optioned', 'A10'],
  ]) {
    await choose(page, filter, choice)
    await expectLots(page, [lot])
    await button(page, `Clear the filter ${filter}`).click()
    await expect(lots(page)).toHaveCount(5)
  }

  await button(page, 'Price').click()
  await page.getByLabel('Minimum price').fill('380 000')
  await page.getByLabel('Maximum price').fill('450,000')
  await page.keyboard.press('Escape')
  await expectLots(page, ['A21', 'M1'])

  await page.getByRole('navigation').getByRole('link', { name: 'Stock' }).click()
  await page.getByRole('link', { name: /Les Jardins/ }).click()
  await expectLots(page, ['A21', 'M1'])

  if (!wide) await button(page, 'Find a lot').click()
  await page.getByRole('searchbox', { name: 'Lot number' }).fill('m1')
  await expectLots(page, ['M1'])
  await choose(page, 'Type', 'Studio')
  await button(page, 'Clear filters').click()
  await expect(lots(page)).toHaveCount(5)
})

test('the search looks in every project, or in one', async ({ page, org }) => {
  await addStock(org)
  await org.addUnit(await org.addProject({ name: 'Côté Canal' }), { lot: 'B21', floor: 4 })
  await signIn(page, org.admin)
  await page.goto('/stock')
  await expect(page.getByRole('link', { name: /Côté Canal/ })).toBeVisible()
  await page.getByRole('link', { name: 'Search the stock' }).click()

  await expect(page.getByRole('searchbox', { name: 'Lot number' })).toBeFocused()
  await page.keyboard.type('21')
  await expectLots(page, ['A21', 'B21'])
  await choose(page, 'Floor', 'Floor 2')
  await expectLots(page, ['A21'])
  await button(page, 'Clear the filter Floor').click()
  await choose(page, 'Project', 'Côté Canal')
  await expectLots(page, ['B21'])
})

test('a unit shows its plan and its history, and an admin can delete it', async ({ page, org }) => {
  const unit = await org.addUnit(await org.addProject())
  await org.admin.post(`/units/${unit.id}/plan`, file('plan.png', PIXEL))
  await org.admin.patch(`/units/${unit.id}`, { price: 315_000_00 })
  await signIn(page, org.admin)
  await page.goto(`/units/${unit.id}`)

  await expect(button(page, 'Open the plan').locator('img')).toHaveJSProperty('naturalWidth', 1)
  await expect(page.getByText('€5,000/m²')).toBeVisible()
  await expect(page.getByText('€300,000 → €315,000')).toBeVisible()

  await button(page, 'More actions').click()
  await button(page, 'Delete').click()
  await button(page, 'Delete unit').click()
  await expect(page.getByText('Lot A1 deleted')).toBeVisible()
  await expect(page.getByRole('link', { name: /Les Jardins/ })).toBeVisible()
  expect((await org.admin.get('/units')).total).toBe(0)
})

test('a tall building is drawn as it is scrolled, and a filter goes back to its top', async ({
  page,
  org,
  wide,
}) => {
  const project = await org.addProject()
  for (let floor = 1; floor <= 30; floor++)
    await org.addUnit(project, { lot: `A${floor}`, type: floor === 30 ? 'T4' : 'T2', floor, building: 'A' })
  await signIn(page, org.admin)
  await page.goto(`/projects/${project.id}`)
  if (!wide) await show(page, wide, 'Building')

  const tile = (lot) => page.getByRole('link', { name: new RegExp(`^${lot}\\b`) })
  await tile('A30').hover()
  await expect(tile('A1')).toHaveCount(0)
  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(tile('A1')).toBeInViewport({ timeout: 500 })
  }).toPass()
  await choose(page, 'Type', 'T2')
  await expect(tile('A29')).toBeInViewport()
})

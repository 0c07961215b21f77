// The server's searches again, over a snapshot. A test holds the two to the same answers.
import type { ContactSummary, listContacts } from '../contacts/contract.ts'
import { contactSearchWords, searchKeys } from '../contacts/search.ts'
import type { Query, SortOrder } from '../route.ts'
import { fold, projectSearchText, withoutTheWordLot, wordsOf } from '../search-text.ts'
import type { ProjectSummary } from '../stock/project-contract.ts'
import type { listUnits, UnitSort, UnitSummary } from '../stock/unit-contract.ts'
import { lotSortKey, unitTypes } from '../stock/units.ts'

type Key = string | number

const unitKeys: Record<UnitSort, (unit: UnitSummary) => Key[]> = {
  lot: ({ lot }) => [lotSortKey(lot)],
  type: ({ type, lot }) => [unitTypes.indexOf(type), lotSortKey(lot)],
  floor: ({ floor, lot }) => [floor ?? 0, lotSortKey(lot)],
  surfaceM2: ({ surfaceM2, lot }) => [surfaceM2, lotSortKey(lot)],
  price: ({ price }) => [price],
}

export function findUnits(units: UnitSummary[], query: Partial<Query<typeof listUnits>>): UnitSummary[] {
  return sorted(filterUnits(units, query), unitKeys[query.sort ?? 'lot'], query.order)
}

export function filterUnits(units: UnitSummary[], query: Partial<Query<typeof listUnits>>): UnitSummary[] {
  const { projectId, minPrice = 0, maxPrice = Infinity } = query
  const part = fold(query.q?.trim() ?? '')
  const among = <Value>(chosen: Value[] | undefined, value: Value) =>
    !chosen?.length || chosen.includes(value)
  return units.filter(
    (unit) =>
      unit.projectId === (projectId ?? unit.projectId) &&
      among(query.type, unit.type) &&
      among(query.floor, unit.floor) &&
      among(query.status, unit.status) &&
      unit.price >= minPrice &&
      unit.price <= maxPrice &&
      (part === '' || fold(unit.lot).includes(part)),
  )
}

/** One word names the lot, and the others may name its project. An exact lot comes first. */
export function searchUnits(units: UnitSummary[], projects: ProjectSummary[], typed: string): UnitSummary[] {
  const words = wordsOf(withoutTheWordLot(typed))
  const textOfProject = new Map(projects.map((project) => [project.id, projectSearchText(project)]))
  const found = units.filter((unit) => {
    const lot = fold(unit.lot)
    return (
      words.some((word) => lot.includes(word)) &&
      hasEvery(`${lot} ${textOfProject.get(unit.projectId)}`, words)
    )
  })
  return sorted(found, ({ lot }) => [Number(!words.includes(fold(lot))), lotSortKey(lot)])
}

export function findContacts<Contact extends ContactSummary>(
  contacts: Contact[],
  { q = '', sort, order }: Partial<Query<typeof listContacts>>,
): Contact[] {
  const words = contactSearchWords(q)
  const found = contacts.filter((contact) => hasEvery(searchKeys(contact).searchText, words))
  return sorted(
    found,
    (contact) => [sort === 'createdAt' ? contact.createdAt : searchKeys(contact).sortName],
    order,
  )
}

export function findProjects<Project extends ProjectSummary>(projects: Project[], q = ''): Project[] {
  const words = wordsOf(q)
  return sorted(
    projects.filter((project) => hasEvery(projectSearchText(project), words)),
    (project) => [projectSearchText(project)],
  )
}

function hasEvery(text: string, words: string[]): boolean {
  return words.every((word) => text.includes(word))
}

function sorted<Item extends { id: string }>(
  items: Item[],
  keysOf: (item: Item) => Key[],
  order: SortOrder = 'asc',
): Item[] {
  const direction = order === 'asc' ? 1 : -1
  return items
    .map((item) => ({ item, keys: [...keysOf(item), item.id] }))
    .sort((a, b) => {
      const at = a.keys.findIndex((key, index) => key !== b.keys[index])
      return (a.keys[at] ?? 0) < (b.keys[at] ?? 0) ? -direction : direction
    })
    .map(({ item }) => item)
}

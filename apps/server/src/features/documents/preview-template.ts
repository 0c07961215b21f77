import { addToDay, type Day } from '@crm/domain/calendar'
import type * as routes from '@crm/domain/documents/template-contract'
import { PDF } from '@crm/domain/fields'
import type { Body } from '@crm/domain/route'
import { type Actor, type Context, today } from '../../access/actor.ts'
import type { Download } from '../../platform/files.ts'
import { renderPdf } from '../../platform/pdf/render-pdf.ts'
import { checkTemplate } from './check-template.ts'
import type { PrintedFacts } from './facts.ts'
import { fillTemplate } from './fill-template.ts'
import { mergeValuesOf } from './merge-values.ts'
import { words } from './words.ts'

export async function previewTemplate(
  context: Context,
  template: Body<typeof routes.previewTemplate>,
): Promise<Download> {
  const { actor } = context
  const { name, body, language = actor.org.language } = template
  checkTemplate(body)
  // An empty field shows its name here, since a real sale may well have it.
  const { markdown } = fillTemplate(
    body,
    mergeValuesOf(sampleSale(actor, today(context)), language),
    (path) => `[${path}]`,
  )
  const content = await renderPdf({
    markdown,
    language,
    title: name,
    author: actor.org.name,
    footer: name,
    warning: words[language].sample,
    annexes: [],
  })
  return { name: `${name.replace(/[/\\]/g, '-')}.pdf`, contentType: PDF, content }
}

export function sampleSale({ org, name }: Actor, day: Day): PrintedFacts {
  const household = {
    lastName: 'Martin',
    companyName: null,
    siren: null,
    signatory: null,
    address: '3 rue des Tilleuls',
    postcode: '44000',
    city: 'Nantes',
    maritalStatus: 'married',
  } as const
  return {
    today: day,
    org,
    ownerName: name,
    project: {
      name: 'Le Clos des Cèdres',
      address: '12 allée des Cèdres',
      postcode: '44300',
      city: 'Nantes',
      deliveryQuarter: `${addToDay(day, { years: 2 }).slice(0, 4)}-Q2`,
      sellingCompany: 'SCCV Clos des Cèdres',
      notary: 'Maître Durand, Nantes',
      escrowHolder: 'Étude Durand',
      completionGuarantor: 'Garantie du Ponant',
      mediator: 'Médiation Habitat',
    },
    annexes: [{ name: 'Notice descriptive.pdf' }],
    lines: [
      {
        lot: 'A12',
        type: 'T3',
        building: 'A',
        floor: 1,
        surfaceM2: 64.5,
        outdoorM2: 8,
        orientation: 'south-west',
        price: 285_000_00,
        vatRate: 20,
      },
      {
        lot: 'P7',
        type: 'parking',
        building: 'A',
        floor: -1,
        surfaceM2: 12,
        outdoorM2: null,
        orientation: null,
        price: 15_000_00,
        vatRate: 20,
      },
    ],
    buyers: [
      {
        ...household,
        firstName: 'Léa',
        email: 'lea.martin@example.com',
        phone: '+33639980101',
        birthDate: '1990-03-14',
        birthPlace: 'Angers',
      },
      {
        ...household,
        firstName: 'Hugo',
        email: 'hugo.martin@example.com',
        phone: '+33639980102',
        birthDate: '1988-09-02',
        birthPlace: 'Rennes',
      },
    ],
    terms: {
      price: 300_000_00,
      discount: 5000_00,
      financing: 'loan',
      loanAmount: 240_000_00,
      deposit: 14_750_00,
      plannedDeedOn: addToDay(day, { months: 6 }),
    },
  }
}

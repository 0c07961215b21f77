import { z } from 'zod'
import { deadlineKinds } from '../deadlines/kinds.ts'
import { cents, day, id } from '../fields.ts'
import { saleSteps } from '../sales/step-names.ts'

export const notificationTypes = ['option', 'sale', 'step', 'message', 'registration'] as const
export type NotificationType = (typeof notificationTypes)[number]

export const targetTypes = ['unit', 'sale', 'contact', 'project'] as const
export type TargetType = (typeof targetTypes)[number]

/** What can be notified, with the type that it is filed under and the record that it opens. */
export const eventKinds = {
  optionPlaced: { type: 'option', targetType: 'unit' },
  optionGranted: { type: 'option', targetType: 'unit' },
  turnMissed: { type: 'option', targetType: 'unit' },
  unitsAllotted: { type: 'option', targetType: 'project' },
  leadReceived: { type: 'registration', targetType: 'contact' },
  contactReminder: { type: 'registration', targetType: 'contact' },
  optionExtended: { type: 'option', targetType: 'unit' },
  optionHandedOver: { type: 'option', targetType: 'unit' },
  optionReleased: { type: 'option', targetType: 'unit' },
  optionExpired: { type: 'option', targetType: 'unit' },
  discountRequested: { type: 'sale', targetType: 'unit' },
  discountApproved: { type: 'sale', targetType: 'unit' },
  discountRefused: { type: 'sale', targetType: 'unit' },
  saleSubmitted: { type: 'sale', targetType: 'sale' },
  saleSentBack: { type: 'sale', targetType: 'sale' },
  saleCorrected: { type: 'sale', targetType: 'sale' },
  stepReached: { type: 'step', targetType: 'sale' },
  stepUndone: { type: 'step', targetType: 'sale' },
  saleChanged: { type: 'sale', targetType: 'sale' },
  signingStarted: { type: 'sale', targetType: 'sale' },
  buyerSigned: { type: 'sale', targetType: 'sale' },
  signingDeclined: { type: 'sale', targetType: 'sale' },
  buyerFileCompleted: { type: 'sale', targetType: 'sale' },
  fundsCalled: { type: 'sale', targetType: 'sale' },
  fundCallVoided: { type: 'sale', targetType: 'sale' },
  paymentRecorded: { type: 'sale', targetType: 'sale' },
  bankAccountChanged: { type: 'sale', targetType: 'sale' },
  newsPosted: { type: 'sale', targetType: 'sale' },
  deliveryMoved: { type: 'sale', targetType: 'sale' },
  slotsOffered: { type: 'sale', targetType: 'sale' },
  handoverBooked: { type: 'sale', targetType: 'sale' },
  snagReported: { type: 'sale', targetType: 'sale' },
  snagFixed: { type: 'sale', targetType: 'sale' },
  snagAccepted: { type: 'sale', targetType: 'sale' },
  bankAccountSet: { type: 'sale', targetType: 'project' },
  saleReminder: { type: 'step', targetType: 'sale' },
  unitReminder: { type: 'option', targetType: 'unit' },
  documentAdded: { type: 'sale', targetType: 'sale' },
  fileUploaded: { type: 'sale', targetType: 'sale' },
  fileRequested: { type: 'sale', targetType: 'sale' },
  fileAccepted: { type: 'sale', targetType: 'sale' },
  fileRefused: { type: 'sale', targetType: 'sale' },
  messagePosted: { type: 'message', targetType: 'sale' },
  registrationExpired: { type: 'registration', targetType: 'contact' },
  registrationAccepted: { type: 'registration', targetType: 'contact' },
  registrationRefused: { type: 'registration', targetType: 'contact' },
} as const satisfies Record<string, { type: NotificationType; targetType: TargetType }>

export type NotificationEvent = keyof typeof eventKinds
export const notificationEvents = Object.keys(eventKinds) as [NotificationEvent, ...NotificationEvent[]]

/** Nothing personal is stored here, so that erasing a contact leaves no trace in anyone's inbox. */
export const notificationParams = z.object({
  lot: z.string().optional(),
  step: z.enum(saleSteps).optional(),
  amount: cents.optional(),
  deadline: z.enum(deadlineKinds).optional(),
  dueOn: day.optional(),
})
export type NotificationParams = z.output<typeof notificationParams>

/** What the channel and a system notification carry. The app routes on it when it is tapped. */
export const notificationPayload = z.object({
  type: z.enum(notificationTypes),
  targetType: z.enum(targetTypes),
  targetId: id,
})

export type NotificationPayload = z.output<typeof notificationPayload>

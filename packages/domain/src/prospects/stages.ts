/** A stage follows from the facts, the strongest first: a live sale, a running option, a loss, any contact made. */
export const prospectStages = ['new', 'inTouch', 'option', 'buyer', 'lost'] as const
export type ProspectStage = (typeof prospectStages)[number]

/** A `lead` came from the contact, through a website. */
export const noteKinds = ['note', 'call', 'visit', 'lead'] as const
export type NoteKind = (typeof noteKinds)[number]

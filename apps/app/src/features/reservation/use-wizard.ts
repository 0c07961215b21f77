import { Refusal } from '@crm/domain/errors'
import { correctSale, previewContract, type Sale, submitSale } from '@crm/domain/sales/contract'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { useFile, useWrite } from '../../data/actions'
import { errorText } from '../../data/error-text'
import { assess, fieldOfProblem, type Situation } from './assess'
import {
  isKeptForRequest,
  valuesOfQuote,
  valuesOfSale,
  type WizardField,
  wizardSteps,
  type WizardValues,
} from './values'

export type Wizard = ReturnType<typeof useWizard>

export function useWizard(unitId: string, situation: Situation, onSubmitted: (sale: Sale) => void) {
  const { me, quote, requests, sale } = situation
  const form = useForm<WizardValues>({
    defaultValues: sale
      ? valuesOfSale(sale)
      : valuesOfQuote(
          quote,
          requests.filter(({ userId }) => userId === me.id),
        ),
  })
  const values = form.watch()
  const deal = assess(values, situation)
  const usualLoan = Math.floor(Math.max(0, deal.netPrice - deal.depositRange.usual) / 100) * 100
  const deposit = useOffer(form, 'deposit', deal.depositRange.usual)
  const loanAmount = useOffer(form, 'loanAmount', usualLoan)
  const entered = { ...values, deposit, loanAmount }
  const kept = !sale && deal.request?.status === 'pending' && isKeptForRequest(deal.request.id, entered)

  const [index, setIndex] = useState(0)
  const [tried, setTried] = useState(false)
  const [failure, setFailure] = useState<string | null>(null)
  const [submitted, setSubmitted] = useState<Sale | null>(null)
  const create = useWrite(submitSale)
  const correct = useWrite(correctSale)
  const contract = useFile(previewContract)
  const seenVersion = useRef(sale?.version)
  const pending = create.pending || correct.pending

  // Called after the render in which nothing is unsaved any more, so that it can leave the screen.
  const finish = useEffectEvent(onSubmitted)
  useEffect(() => {
    if (submitted) finish(submitted)
  }, [submitted])

  function goTo(step: number) {
    setIndex(step)
    setTried(false)
    setFailure(null)
  }

  /** True if the steps so far are right. Otherwise it shows the first that is not. */
  function checked(): boolean {
    const faulty = wizardSteps.findIndex(({ fields }) =>
      fields.some((field) => deal.broken[field] ?? deal.unfinished[field]),
    )
    if (faulty === -1 || faulty > index) return true
    setIndex(faulty)
    setTried(true)
    return false
  }

  function showRefusal(error: unknown) {
    const field = error instanceof Refusal ? fieldOfProblem[error.problem.code] : undefined
    if (field) setIndex(wizardSteps.findIndex(({ fields }) => fields.some((own) => own === field)))
    // Once told of a colleague's change, the user may submit over it.
    if (error instanceof Refusal && error.problem.code === 'stale_version') seenVersion.current = undefined
    setFailure(errorText(error))
  }

  function next() {
    if (pending || !checked()) return
    if (index < wizardSteps.length - 1) return goTo(index + 1)
    setFailure(null)
    const sent = sale
      ? correct.send({ params: { id: sale.id }, body: { ...deal.body, version: seenVersion.current } })
      : create.send({ body: { ...deal.body, unitId } })
    sent.then(setSubmitted, showRefusal)
  }

  return {
    ...situation,
    unitId,
    form,
    values,
    /** The values, less the amounts that are only offered. */
    entered,
    deal,
    index,
    failure,
    pending,
    next,
    back: () => goTo(index - 1),
    blocked: wizardSteps[index]?.fields.some((field) => deal.broken[field]),
    errorOf: (field: WizardField) => deal.broken[field] ?? (tried ? deal.unfinished[field] : undefined),
    unsaved: submitted === null && !kept && Object.keys(form.formState.touchedFields).length + index > 0,
    previewing: contract.pending,
    preview() {
      if (checked()) contract.open({ body: { ...deal.body, unitId, saleId: sale?.id } })
    },
  }
}

/** Fills a field with an amount that follows the other entries until the user types their own, which it gives. */
function useOffer(
  { getValues, setValue }: UseFormReturn<WizardValues>,
  field: 'deposit' | 'loanAmount',
  offer: number,
) {
  const previous = useRef<number | null>(null)
  useEffect(() => {
    if (getValues(field) === previous.current) setValue(field, offer)
    previous.current = offer
  }, [getValues, setValue, field, offer])
  return getValues(field) === offer ? null : getValues(field)
}

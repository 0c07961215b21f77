import type { ImportResult } from '@crm/domain/spreadsheets/contract'
import { t } from '@lingui/core/macro'
import { Card } from '../../ui/card'
import { Tick } from '../../ui/form/choice-field'
import { Columns } from '../../ui/layout'
import { Text } from '../../ui/text'
import type { Answers } from './use-import'

interface QuestionsProps {
  result: ImportResult
  answers: Answers
  onAnswer: (answers: Answers) => void
}

/** What only the user can tell. An answered question stays, so that its answer can be changed. */
export function Questions({ result, answers, onAnswer }: QuestionsProps) {
  const questions = [
    {
      code: 'date_order_unclear',
      answer: 'monthFirst',
      title: t`Does the day or the month come first?`,
      text: t`Some dates in this file can only be read with the month first.`,
      choices: [
        { value: true, label: t`Month first: 03/04 is 4 March` },
        { value: false, label: t`Day first: 03/04 is 3 April` },
      ],
    },
    {
      code: 'held_unit_repriced',
      answer: 'repriceHeld',
      title: t`Change the price of units that are held?`,
      text: t`Their running options and sales keep the price that was agreed.`,
      choices: [
        { value: true, label: t`Change their list price` },
        { value: false, label: t`Leave these lines out` },
      ],
    },
  ] as const

  return questions
    .filter(({ code, answer }) => result.errorCodes.includes(code) || answers[answer] !== undefined)
    .map(({ answer, title, text, choices }) => (
      <Card key={answer} role="radiogroup" aria-label={title} title={title}>
        <Text color="muted">{text}</Text>
        <Columns>
          {choices.map(({ value, label }) => (
            <Tick
              role="radio"
              key={label}
              label={label}
              checked={answers[answer] === value}
              onChange={() => onAnswer({ [answer]: value })}
            />
          ))}
        </Columns>
      </Card>
    ))
}

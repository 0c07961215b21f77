import { expect, test } from 'vitest'
import { formatPhone, normalizePhone } from './phone.ts'

test.each([
  [
    '+33199001234',
    ['01 99 00 12 34', '01.99.00.12.34', '+33 (0)1 99 00 12 34', '0033199001234', '199001234'],
  ],
  ['+262692123456', ['0692 12 34 56', '+262 692 12 34 56']],
  ['+590690123456', ['0690 12 34 56', '+590 690 12 34 56']],
  ['+596696123456', ['0696 12 34 56']],
  ['+33695123456', ['06 95 12 34 56']],
  ['+33470123456', ['04 70 12 34 56']],
  ['+32470123456', ['+32 470 12 34 56']],
])('%s is one number, however it is typed', (number, spellings) => {
  for (const typed of [...spellings, formatPhone(number)]) expect(normalizePhone(typed), typed).toBe(number)
})

test.each(['', '12', 'call me', '06 39 98 12', '06 39 98 12 34 56 78'])('%j is no phone number', (typed) => {
  expect(normalizePhone(typed)).toBeNull()
})

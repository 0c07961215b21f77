import { expect, test } from 'vitest'
import { readSettings } from './settings.ts'

test.each([
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '127.0.0.1,0.0.0.0/0'],
  ['SMTP_URL', 'smtps://100%sure:password@mail.example.com'],
  ['WEB_DIR', import.meta.dirname],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['S3_BUCKET', 'without-its-keys'],
])('a bad %s stops the start, by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}[:,] `))
})

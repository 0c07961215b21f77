// Run in the app's folder. Fails when a catalog is behind the source, or a message has no French.
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { formatter } from '@lingui/format-po'

const read = () => readFileSync('src/locales/fr.po', 'utf8')

const committed = read()
execFileSync('lingui', ['extract', '--clean'], { stdio: 'inherit' })
const catalog = await formatter().parse(read(), {})
const untranslated = Object.values(catalog).filter(({ translation }) => !translation)

if (read() !== committed) console.error('The catalogs were behind the source, and have been updated.')
for (const { message } of untranslated) console.error(`No French for: ${message}`)
process.exitCode = read() === committed && untranslated.length === 0 ? 0 : 1

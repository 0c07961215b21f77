import { beforeEach } from 'vitest'
import { clock, START } from './server.ts'

beforeEach(() => clock.set(START))

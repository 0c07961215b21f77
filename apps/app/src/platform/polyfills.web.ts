import { config } from 'zod/v4/core'

// The page's security policy forbids making code from text, which zod would try.
config({ jitless: true })

import { enableScreens } from 'react-native-screens'
import { config } from 'zod/v4/core'

// Without this, the screens of hidden tabs still take keyboard focus.
enableScreens()

// The page's security policy forbids making code from text, which zod would try.
config({ jitless: true })

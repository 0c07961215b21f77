import { enableScreens } from 'react-native-screens'

// Without this, the screens of hidden tabs still take keyboard focus.
enableScreens()

import { type NavigationProp, type ParamListBase, useNavigation } from '@react-navigation/native'

/** The first screen of the root stack is the home of whoever is signed in, or Sign in. */
export function useGoHome(): () => void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>()
  return () =>
    navigation.reset({
      routes:
        navigation
          .getState()
          ?.routeNames.slice(0, 1)
          .map((name) => ({ name })) ?? [],
    })
}

import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { createNativeStackNavigator } from '@react-navigation/native-stack'

export type TabBarProps = Pick<BottomTabBarProps, 'state' | 'navigation' | 'insets'>

export const Stack = createNativeStackNavigator()
export const Tabs = createBottomTabNavigator()

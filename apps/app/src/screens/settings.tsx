import { Screen } from '../ui/screen'

export default function Unwritten() {
  return <Screen title="settings">{null}</Screen>
}

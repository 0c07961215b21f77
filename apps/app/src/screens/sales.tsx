import { Screen } from '../ui/screen'

export default function Unwritten() {
  return <Screen title="sales">{null}</Screen>
}

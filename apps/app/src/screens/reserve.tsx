import { Screen } from '../ui/screen'

export default function Unwritten() {
  return <Screen title="reserve">{null}</Screen>
}

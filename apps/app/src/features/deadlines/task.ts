import type { Deadline } from '@crm/domain/deadlines/contract'

/** A line of To do: its soonest deadline, with all those that it stands for. */
export interface Task extends Deadline {
  deadlines: Deadline[]
}

export interface TaskDialogProps {
  task: Task
  onClose: () => void
}

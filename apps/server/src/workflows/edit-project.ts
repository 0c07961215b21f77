import * as routes from '@crm/domain/stock/project-contract'
import { announceMove } from '../features/news/posts.ts'
import { closeWaitingLists } from '../features/options/waiting-list.ts'
import { getProject } from '../features/stock/project-queries.ts'
import { editProject } from '../features/stock/save-project.ts'
import { write } from '../http/endpoint.ts'

export const editProjectEndpoint = write(routes.editProject, {
  async change(tx, { params: { id }, body: { deliveryReason, ...edit } }) {
    const { deliveryQuarter: fromQuarter } = await editProject(tx, id, edit)
    const { deliveryQuarter: toQuarter = fromQuarter } = edit
    if (toQuarter !== fromQuarter)
      await announceMove(tx, id, { fromQuarter, toQuarter, reason: deliveryReason })
    if (edit.hasWaitingList === false) await closeWaitingLists(tx, id)
    return id
  },
  present: getProject,
})

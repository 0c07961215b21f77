import { getProjectSnapshot } from '@crm/domain/offline/contract'
import * as priceRoutes from '@crm/domain/stock/price-contract'
import * as projectRoutes from '@crm/domain/stock/project-contract'
import * as unitRoutes from '@crm/domain/stock/unit-contract'
import { read, write } from '../../http/endpoint.ts'
import { addAnnex, downloadAnnex, getAnnex, removeAnnex, storeAnnex } from './annexes.ts'
import { changePrices } from './change-prices.ts'
import { deleteUnit } from './delete-unit.ts'
import { findUnits } from './find-units.ts'
import { downloadPlan } from './plans.ts'
import { findProjects, getProject } from './project-queries.ts'
import { createProject } from './save-project.ts'
import { projectSnapshot } from './snapshot.ts'
import { withholdUnits } from './withhold-units.ts'

export const stockEndpoints = [
  read(projectRoutes.listProjects, (context, { query }) => findProjects(context, query)),
  read(projectRoutes.getProject, (context, { params }) => getProject(context, params.id)),
  read(getProjectSnapshot, (context, { params }) => projectSnapshot(context, params.id)),
  write(projectRoutes.createProject, {
    change: (tx, { body }) => createProject(tx, body),
    present: getProject,
  }),
  write(projectRoutes.addAnnex, {
    prepare: (context, { params, file }) => storeAnnex(context, params.id, file),
    change: (tx, { params }, file) => addAnnex(tx, params.id, file),
    present: getAnnex,
  }),
  read(projectRoutes.getAnnexFile, (context, { params }) => downloadAnnex(context, params.id)),
  write(projectRoutes.removeAnnex, { change: (tx, { params }) => removeAnnex(tx, params.id) }),

  read(unitRoutes.listUnits, (context, { query }) => findUnits(context, query)),
  read(unitRoutes.getPlan, (context, { params }) => downloadPlan(context, params.id)),
  write(priceRoutes.changePrices, { change: (tx, { body }) => changePrices(tx, body) }),
  write(priceRoutes.withholdUnits, { change: (tx, { body }) => withholdUnits(tx, body) }),
  write(unitRoutes.deleteUnit, { change: (tx, { params }) => deleteUnit(tx, params.id) }),
]

import { extname } from 'node:path'
import { notFound } from '@crm/domain/errors'
import * as routes from '@crm/domain/partners/kit-contract'
import type { Reader } from '../../access/actor.ts'
import { visibleProjects } from '../../access/scopes.ts'
import { read, write } from '../../http/endpoint.ts'
import { download, recordFile, storeUpload } from '../../platform/files.ts'
import { safeName, zipDownload } from '../../platform/zip.ts'
import { announceProject } from '../stock/announce-units.ts'
import { filteredUnits } from '../stock/find-units.ts'
import { checkProjectIsVisible } from '../stock/project-queries.ts'

export const kitEndpoints = [
  read(routes.getKit, async (context, { params }) => ({
    plans: (await availablePlans(context, params.id)).length,
    files: await kitFiles(context).where('projectId', '=', params.id).orderBy('files.id').execute(),
  })),
  write(routes.addKitFile, {
    prepare: (context, { file }) => storeUpload(context, context.actor.orgId, file),
    async change(tx, { params: { id: projectId } }, file) {
      await checkProjectIsVisible(tx, projectId)
      await tx.db
        .insertInto('kitFiles')
        .values({ id: await recordFile(tx, file, null), orgId: file.orgId, projectId })
        .execute()
      announceProject(tx, projectId)
      return file.id
    },
    present: getKitFile,
  }),
  read(routes.getKitFile, async (context, { params }) => {
    const file = await kitFiles(context)
      .select(['files.orgId', 'contentType'])
      .where('files.id', '=', params.id)
      .executeTakeFirst()
    return download(context, file ?? notFound())
  }),
  write(routes.removeKitFile, {
    async change(tx, { params }) {
      const { id } = await getKitFile(tx, params.id)
      for (const { projectId } of await tx.db
        .deleteFrom('kitFiles')
        .where('id', '=', id)
        .returning('projectId')
        .execute())
        announceProject(tx, projectId)
    },
  }),
  read(routes.getPlans, async (context, { params }) => {
    const plans = await availablePlans(context, params.id)
    return zipDownload(
      'Plans.zip',
      plans.map((plan) => ({
        path: safeName(`Lot ${plan.lot}`) + extname(plan.name),
        read: () => context.files.read(plan),
      })),
    )
  }),
]

async function getKitFile(reader: Reader, id: string) {
  return (await kitFiles(reader).where('files.id', '=', id).executeTakeFirst()) ?? notFound()
}

function kitFiles(reader: Reader) {
  return visibleProjects(reader)
    .innerJoin('kitFiles', 'kitFiles.projectId', 'projects.id')
    .innerJoin('files', 'files.id', 'kitFiles.id')
    .select(['files.id', 'files.name', 'bytes'])
}

async function availablePlans(reader: Reader, projectId: string) {
  await checkProjectIsVisible(reader, projectId)
  return filteredUnits(reader, { projectId, status: ['available'] })
    .innerJoin('files', 'files.id', 'units.planFileId')
    .select(['files.id', 'files.orgId', 'name', 'lot'])
    .orderBy('lotSort')
    .execute()
}

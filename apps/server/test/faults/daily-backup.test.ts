import { cpSync, existsSync, readdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { checkBackup } from '../../src/platform/backup/check-backup.ts'
import { dailyBackupJob } from '../../src/platform/backup/daily.ts'
import { readSettings } from '../../src/platform/settings.ts'
import { command } from '../process.ts'
import { newPath, ownPostgres, scratchFolder, serve, serverWithASale, withData } from './setting.ts'
import { expectNothingLost } from './workload.ts'

const { newEnvironment } = ownPostgres()

test('the embedded server backs itself up daily, keeps seven with one copy of each file, and any of them restores', async () => {
  const { environment, server, admin, sale } = await serverWithASale(await newEnvironment('embedded'))
  await server.stop()
  const folder = join(environment.DATA_DIR, 'backups')
  // A slow first start may have made today's backup before the sale.
  rmSync(folder, { recursive: true, force: true })
  const again = await serve(environment)
  await expect
    .poll(() => existsSync(folder) && readdirSync(folder), { timeout: 30_000 })
    .toContain(`daily-${new Date().toISOString().slice(0, 10)}.tar`)
  await again.stop()

  const unused = join(folder, 'files', admin.orgId, admin.id)
  writeFileSync(unused, 'A file that no kept backup names')
  await withData(environment, async (work) => {
    for (let day = 1; day <= 9; day++)
      await dailyBackupJob(folder).run({ ...work, now: new Date(`2099-01-0${day}`) }, {})
  })
  expect(readdirSync(folder)).toEqual([
    ...[3, 4, 5, 6, 7, 8, 9].map((day) => `daily-2099-01-0${day}.tar`),
    'files',
  ])
  expect(readdirSync(join(folder, 'files', admin.orgId))).toHaveLength(1)

  const target = await newEnvironment('PostgreSQL')
  const alone = newPath()
  cpSync(join(folder, 'daily-2099-01-03.tar'), alone)
  expect(await command(target, 'restore', alone)).toEqual({
    code: 1,
    output: expect.stringContaining('needs the folder “files”'),
  })
  expect(await command(target, 'restore', join(folder, 'daily-2099-01-03.tar'))).toMatchObject({ code: 0 })
  await expectNothingLost(target, { sales: [sale] })
})

test('the next daily backup mends a rotten copy, reports a damaged archive and clears an unfinished one', async () => {
  const { environment, server, admin } = await serverWithASale(await newEnvironment('PostgreSQL'))
  await server.stop()
  const folder = scratchFolder()
  const archive = (day) => join(folder, `daily-2099-01-0${day}.tar`)
  const reports = []
  const report = ({ message }) => reports.push(message)
  const backUpOn = (day) =>
    withData(environment, (work) =>
      dailyBackupJob(folder).run({ ...work, report, now: new Date(`2099-01-0${day}`) }, {}),
    )
  await backUpOn(1)
  await backUpOn(2)
  const copies = join(folder, 'files', admin.orgId)
  for (const path of [join(copies, readdirSync(copies)[0]), archive(1), `${archive(3)}.part`])
    writeFileSync(path, 'Rot')
  await expect(checkBackup(archive(2))).rejects.toThrow('missing or damaged')
  expect(
    await command(await newEnvironment('PostgreSQL'), 'restore', '--skip-lost-files', archive(2)),
  ).toEqual({ code: 0, output: expect.stringContaining(readdirSync(copies)[0]) })

  await backUpOn(4)
  for (const day of [2, 4]) expect((await checkBackup(archive(day))).files).toHaveLength(1)
  expect(reports).toEqual([expect.stringContaining('daily-2099-01-01.tar is damaged')])
  expect(existsSync(`${archive(3)}.part`)).toBe(false)
})

test('a BACKUP_DIR that is missing, is a file or leads to DATA_DIR stops the start', () => {
  const [DATA_DIR, folder] = [scratchFolder(), scratchFolder()]
  writeFileSync(join(folder, 'file'), '')
  symlinkSync(DATA_DIR, join(folder, 'link'))
  for (const name of ['missing', 'file', 'link'])
    expect(() => readSettings({ DATA_DIR, BACKUP_DIR: join(folder, name) }), name).toThrow(/^BACKUP_DIR: /)
  expect(readSettings({ DATA_DIR, BACKUP_DIR: folder }).backupDir).toBe(folder)
})

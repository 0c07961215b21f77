import { fromKysely, PgBoss } from 'pg-boss'
import type { Engine } from './database/engine.ts'
import type { Monitor } from './monitoring.ts'
import type { Work, WorkTx } from './work.ts'

export interface Job<Data extends object = object> {
  name: string
  /** A scheduled job also runs at each start, to catch up on the time the server was down. */
  cron?: string
  /** How many may run at once in each process, for a job that waits on the network. */
  concurrency?: number
  run(work: Work, data: Data): Promise<void>
}

/** Enough to enqueue a job, where importing its code would make a cycle. */
export type JobName<Data extends object> = Pick<Job<Data>, 'name'> & Partial<Job<Data>>

export interface JobQueue {
  /** Commits with the transaction. `data` holds ids, never personal values. */
  enqueue: <Data extends object>(tx: WorkTx, job: JobName<Data>, data: Data, runAt?: Date) => Promise<void>
}

const RETRIES = { retryLimit: 3, retryDelay: 10, retryBackoff: true }

export async function openJobs(engine: Engine, jobs: Job[], monitor: Monitor) {
  const boss = new PgBoss(engine.bossOptions)
  boss.on('error', (error) => monitor.report(error, 'job queue'))
  await boss.start()
  // Sending to a queue that pg-boss has not met makes it query outside the caller's transaction.
  for (const { name } of jobs) await boss.createQueue(name)

  const queue: JobQueue = {
    async enqueue(tx, job, data, runAt = tx.now) {
      // pg-boss keeps the database's time, so it is given a delay rather than one of our dates.
      const startAfter = Math.max(0, Math.ceil((runAt.getTime() - tx.now.getTime()) / 1000))
      await boss.send(job.name, data, { db: fromKysely(tx.db), startAfter, ...RETRIES })
    },
  }

  async function startWorking(newWork: () => Work): Promise<void> {
    for (const job of jobs) {
      let workerId = ''
      workerId = await boss.work<object>(
        job.name,
        { localConcurrency: job.concurrency ?? 1 },
        async (batch) => {
          // Jobs are taken one at a time, so that they fail alone. Unless woken, pg-boss would pause after each.
          boss.notifyWorker(workerId)
          try {
            for (const { data } of batch) await job.run(newWork(), data)
          } catch (error) {
            monitor.report(error, `job ${job.name}`)
            // pg-boss stores what is thrown, and a database error can quote a row.
            throw new Error('The job failed: see the server’s log')
          }
        },
      )
      if (job.cron) {
        await boss.schedule(job.name, job.cron)
        await boss.send(job.name)
      }
    }
  }

  return { queue, startWorking, close: () => boss.stop() }
}

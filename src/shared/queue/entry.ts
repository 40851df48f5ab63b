import {
  jobSchema,
  ORDER_STATUSES,
  pingSchema,
  signatureReportSchema,
  statusReportSchema,
} from '@waybill/contract';
import {z} from 'zod';

const deliverySchema = signatureReportSchema
  .omit({pngBase64: true})
  .extend({status: z.literal('delivered')});

const reportSchema = z.union([statusReportSchema, deliverySchema]);
export type StepReport = z.infer<typeof reportSchema>;

const common = {id: z.string(), attempts: z.number(), createdAt: z.number()};

const stepEntrySchema = z.object({
  ...common,
  kind: z.enum(['status', 'signature']),
  // The job comes along, so that the entry can be shown with nothing else at hand.
  payload: z.object({job: jobSchema, report: reportSchema}),
  setAside: z.boolean(),
});
export type StepEntry = z.infer<typeof stepEntrySchema>;
export type Step = StepEntry['payload'];

const pingEntrySchema = z.object({
  ...common,
  kind: z.literal('ping'),
  payload: pingSchema,
});
export type PingEntry = z.infer<typeof pingEntrySchema>;

/** A stored format: see docs/offline.md before changing it, or the contract's parts of it. */
export const entrySchema = z.discriminatedUnion('kind', [
  stepEntrySchema,
  pingEntrySchema,
]);
export type Entry = z.infer<typeof entrySchema>;

export function jobIdOf(entry: StepEntry): string {
  return entry.payload.job.id;
}

/**
 * One job's entries in the order that a job runs. That is also first in, first
 * out, except that a step taken again after its entry was damaged goes first.
 */
export function stepsOfJob(steps: StepEntry[], jobId: string): StepEntry[] {
  const rank = (entry: StepEntry) =>
    ORDER_STATUSES.indexOf(entry.payload.report.status);
  return steps
    .filter(entry => jobIdOf(entry) === jobId)
    .sort((a, b) => rank(a) - rank(b));
}

/** A refused entry holds back all that its job has queued. */
export function isSetAside(steps: StepEntry[], jobId: string): boolean {
  return steps.some(entry => entry.setAside && jobIdOf(entry) === jobId);
}

// A confirmed import is stored as a job and queued slice by slice. The job and
// its checkpoint outlive the process, so an interrupted import can be finished.

import chunk from 'lodash/chunk.js';
import uniqBy from 'lodash/uniqBy.js';
import { v4 as createUuid } from 'uuid';
import { getRefusalMessage } from '#domain/refusals';
import { submitChangeGroups } from '../../../store/actions/submit.js';
import { getLocalValue, setLocalValue } from '../../../store/local-values.js';
import { selectRecord } from '../../../store/selectors.js';
import { createStepGroup } from './import-groups.js';

export const IMPORT_JOB_KEY = 'importJob';
const CHECKPOINT_KEY = 'importCheckpoint';

// About one frame of work, so touches are handled between slices.
const SLICE_CHANGE_COUNT = 100;

/** An organizer can have more tombstones than fit one change group. */
function listTombstoneEntries({ id, name, replacedDrawers = [] }) {
  return chunk(uniqBy(replacedDrawers, 'qrCode'), SLICE_CHANGE_COUNT / 2).map(
    drawers => ({ organizerId: id, name, drawers }),
  );
}

function listSteps({ newOrganizers, categoryWrites, items }) {
  const createSteps = (table, entries) =>
    entries.map(entry => ({ table, entry }));
  return [
    ...createSteps('organizers', newOrganizers),
    ...createSteps('drawers', newOrganizers.flatMap(listTombstoneEntries)),
    ...createSteps('categories', categoryWrites),
    ...createSteps(
      'items',
      items.newGroups.map(items.createNewItem).concat(items.updated),
    ),
  ];
}

/** @param file `{ name, format }`, for the report. */
export function startImportJob(session, plan, file) {
  setLocalValue(session, CHECKPOINT_KEY, { stepIndex: 0, failures: [] });
  setLocalValue(session, IMPORT_JOB_KEY, {
    id: createUuid(),
    file: { name: file.name, format: file.format },
    ownerId: plan.ownerId,
    quantityMode: plan.quantityMode,
    steps: listSteps(plan),
    unchangedCount: plan.items.unchanged.length,
    errors: plan.errors,
    warnings: plan.warnings,
  });
}

function createSlice(job, startIndex) {
  const slice = [];
  let changeCount = 0;
  let stepIndex = startIndex;
  while (stepIndex < job.steps.length && changeCount < SLICE_CHANGE_COUNT) {
    const group = createStepGroup(job, job.steps[stepIndex]);
    slice.push({ stepIndex, group });
    changeCount += group.changes.length;
    stepIndex += 1;
  }
  return slice;
}

function getTargetTimestamp({ inventory }, { changes }) {
  const [{ table, recordId }] = changes;
  return selectRecord(inventory, table, recordId)?.updatedAt ?? null;
}

/** The fraction of the job's steps that are queued, from 0 to 1. */
export function getImportProgress(session) {
  const { stepIndex } = getLocalValue(session, CHECKPOINT_KEY);
  const stepCount = getLocalValue(session, IMPORT_JOB_KEY).steps.length;
  return stepIndex < stepCount ? stepIndex / stepCount : 1;
}

/**
 * Queues the next slice. The queue and the checkpoint cannot be written in one
 * step, so the `updatedAt` of each target is stored first: after an interruption,
 * a group whose target has another value is already queued.
 */
export function runImportSlice(session) {
  const job = getLocalValue(session, IMPORT_JOB_KEY);
  const checkpoint = getLocalValue(session, CHECKPOINT_KEY);
  const slice = createSlice(job, checkpoint.stepIndex);
  const timestamps = slice.map(({ group }) =>
    getTargetTimestamp(session, group),
  );
  const { baseTimestamps = timestamps } = checkpoint;
  setLocalValue(session, CHECKPOINT_KEY, { ...checkpoint, baseTimestamps });

  const pendingSteps = slice.filter(
    (step, index) => timestamps[index] === baseTimestamps[index],
  );
  const failures = submitChangeGroups(
    session,
    pendingSteps.map(({ group }) => group),
  ).flatMap(({ refusal }, index) =>
    refusal ? { stepIndex: pendingSteps[index].stepIndex, refusal } : [],
  );
  setLocalValue(session, CHECKPOINT_KEY, {
    stepIndex: checkpoint.stepIndex + slice.length,
    failures: checkpoint.failures.concat(failures),
  });
}

function createReport(job, { stepIndex, failures }) {
  const failedIndexes = new Set(failures.map(failure => failure.stepIndex));
  const queuedSteps = job.steps
    .slice(0, stepIndex)
    .filter((step, index) => !failedIndexes.has(index));
  const listEntries = table =>
    queuedSteps.filter(step => step.table === table).map(step => step.entry);
  return {
    file: job.file,
    importedItems: listEntries('items'),
    organizerCount: listEntries('organizers').length,
    unchangedCount: job.unchangedCount,
    remainingCount: job.steps.length - stepIndex,
    errors: job.errors,
    warnings: job.warnings,
    failures: failures.map(failure => {
      const { name, lineNumbers } = job.steps[failure.stepIndex].entry;
      const message = getRefusalMessage(failure.refusal);
      return { lineNumber: lineNumbers?.[0], name, message };
    }),
  };
}

/** Removes the job, finished or not, and returns the report of what it queued. */
export function endImportJob(session) {
  const report = createReport(
    getLocalValue(session, IMPORT_JOB_KEY),
    getLocalValue(session, CHECKPOINT_KEY),
  );
  setLocalValue(session, IMPORT_JOB_KEY, undefined);
  setLocalValue(session, CHECKPOINT_KEY, undefined);
  return report;
}

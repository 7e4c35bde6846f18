// The one queue for work on pixels. A phone has one background thread, so jobs run
// one at a time, and a shot or a more pressing job stops the one that is running.
import { abortable, throwIfAborted } from "../utils/abort";

export const PRIORITY = {
  /** Nobody waits for it. */
  idle: 0,
  /** The user waits for it, and can go on meanwhile. */
  awaited: 1,
  /** The user can only wait. */
  urgent: 2,
};

// The next shot of a burst comes within this, and a phone cannot stop a decode midway.
const QUIET_MS = 800;

const jobs = new Map();
let running = null;
let holds = 0;
let lastBusyAt = 0;
let timer;

const priorityOf = ({ callers }) =>
  Math.max(...Array.from(callers, ({ priority }) => priority));

/** The oldest of the most pressing. A job that runs gives way to none of its own rank. */
const nextJob = () =>
  [...jobs.values()].reduce(
    (best, job) => (!best || priorityOf(job) > priorityOf(best) ? job : best),
    running?.callers.size ? running : null,
  );

function advance() {
  clearTimeout(timer);
  const job = holds > 0 ? null : nextJob();
  if (running && running !== job) running.turn.abort();
  if (running || !job) return;
  // The clock may have been set back.
  const wait = QUIET_MS - Math.abs(Date.now() - lastBusyAt);
  if (priorityOf(job) === PRIORITY.idle && wait > 0)
    timer = setTimeout(advance, wait);
  else run(job);
}

function forget(job) {
  if (jobs.get(job.key) === job) jobs.delete(job.key);
}

async function run(job) {
  const isIdle = priorityOf(job) === PRIORITY.idle;
  running = job;
  job.turn = new AbortController();
  const { signal } = job.turn;
  try {
    job.resolve(await job.work({ signal }));
    forget(job);
  } catch (error) {
    if (!signal.aborted) {
      job.reject(error);
      forget(job);
    }
  }
  running = null;
  if (!isIdle) lastBusyAt = Date.now();
  advance();
}

function addJob(key, work) {
  const job = { key, work, callers: new Set() };
  job.result = new Promise((resolve, reject) =>
    Object.assign(job, { resolve, reject }),
  );
  jobs.set(key, job);
  return job;
}

/**
 * Runs `work({ signal })` in its turn, and settles as it does. When it must give way its
 * signal aborts, and if it then rejects it starts over later. It must not await another job.
 *
 * Callers with the same `key` share one job, at the highest of their priorities. A caller
 * whose own `signal` aborts is rejected at once, and the job ends with its last caller.
 */
export async function queueJob(
  work,
  { key = {}, priority = PRIORITY.idle, signal } = {},
) {
  throwIfAborted(signal);
  const job = jobs.get(key) ?? addJob(key, work);
  const caller = { priority };
  function leave() {
    job.callers.delete(caller);
    if (job.callers.size === 0) forget(job);
    advance();
  }
  job.callers.add(caller);
  advance();
  return abortable(job.result, signal, leave);
}

/** Stops all jobs for as long as `work` takes. It is for taking and storing a capture. */
export async function withJobsHeld(work) {
  holds++;
  advance();
  try {
    return await work();
  } finally {
    holds--;
    lastBusyAt = Date.now();
    advance();
  }
}

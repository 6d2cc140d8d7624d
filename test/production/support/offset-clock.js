// Preloaded with --import. Adds CLOCK_OFFSET_MS to the time that this process reads.
import process from 'node:process';

const offsetMs = Number(process.env.CLOCK_OFFSET_MS);
const getSystemTimeMs = Date.now;

Date.now = () => getSystemTimeMs() + offsetMs;
globalThis.Date = new Proxy(Date, {
  construct: (target, args, newTarget) =>
    Reflect.construct(target, args.length > 0 ? args : [Date.now()], newTarget),
});

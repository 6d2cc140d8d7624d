import type { DocumentSlot } from '@ponleu/rules';
import type { Href } from 'expo-router';

/** With `from: 'wizard'`, the camera goes on to the next missing photo instead of returning. */
export function buildCaptureHref({ kind, monthCovered }: DocumentSlot, from?: 'wizard'): Href {
  return {
    pathname: '/capture',
    params: { kind, ...(monthCovered && { month: monthCovered }), ...(from && { from }) },
  };
}

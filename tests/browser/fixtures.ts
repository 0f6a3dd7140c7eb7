import { test as base, expect } from '@playwright/test';

import type { Records } from '../../src/domain/records';
import { rotation } from '../fixtures/builders';
import { toStorageState } from '../support/sample-records';
import { serve, type Site } from '../support/serve';
import { User } from './user';

type Options = {
  /** What the device holds before the first launch. */
  records: Partial<Records>;
  /** The instant at which the browser's clock starts running. */
  now: string;
};

/** Tours on 1, 4, 7… January 2026. */
export const TOURS = { rotation: [rotation('24-48', '2026-01-01')] };
/** Nights on 5, 6, 9, 10, 11, 14 and 15 January 2026. */
export const NIGHTS = { rotation: [rotation('pitman', '2026-01-05', 'C')] };

/** Every test also fails on an uncaught error, or on a request to another origin. */
export const test = base.extend<Options & { user: User }, { site: Site }>({
  records: [TOURS, { option: true }],
  now: ['2026-01-14T12:00:00-05:00', { option: true }],
  site: [
    async ({}, provide) => {
      const site = await serve('dist');
      await provide(site);
      await site.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site.origin),
  storageState: ({ records, site }, provide) => provide(toStorageState(records, site.origin)),
  user: ({ page }, provide) => provide(new User(page)),
  context: async ({ context, now, site }, provide) => {
    const faults: string[] = [];
    context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== site.origin) faults.push(`Requested ${request.url()}`);
    });
    await context.clock.install({ time: now });
    await provide(context);
    expect(faults).toEqual([]);
  },
});

export { expect };

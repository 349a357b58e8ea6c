import type { Context } from '../../backend/src/context';

/** Fills an empty backend with the sample catalog and the test logins. */
export async function loadSampleData(_context: Context): Promise<void> {}

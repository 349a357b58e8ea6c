import type { Context } from '../context';
import type { Route } from '../http/route';

export const practiceRoutes = (_context: Context): Route[] => [];

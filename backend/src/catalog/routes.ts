import type { Context } from '../context';
import type { Route } from '../http/route';

export const catalogRoutes = (_context: Context): Route[] => [];

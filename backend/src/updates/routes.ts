import type { Context } from '../context';
import type { Route } from '../http/route';

export const updatesRoutes = (_context: Context): Route[] => [];

import type { Context } from '../context';
import type { Route } from '../http/route';

export const searchRoutes = (_context: Context): Route[] => [];

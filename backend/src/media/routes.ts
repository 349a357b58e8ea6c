import type { Context } from '../context';
import type { Route } from '../http/route';

export const mediaRoutes = (_context: Context): Route[] => [];

import type { Context } from '../context';
import type { Route } from '../http/route';

export const teachingRoutes = (_context: Context): Route[] => [];

import type { Context } from '../context';
import type { Route } from '../http/route';

export const learningRoutes = (_context: Context): Route[] => [];

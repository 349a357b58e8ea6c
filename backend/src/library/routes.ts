import type { Context } from '../context';
import type { Route } from '../http/route';

export const libraryRoutes = (_context: Context): Route[] => [];

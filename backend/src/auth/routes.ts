import type { Context } from '../context';
import type { Route } from '../http/route';

export const signInRoutes = (_context: Context): Route[] => [];

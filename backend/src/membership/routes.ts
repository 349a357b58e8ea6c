import type { Context } from '../context';
import type { Route } from '../http/route';

export const membershipRoutes = (_context: Context): Route[] => [];

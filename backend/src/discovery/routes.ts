import type { Context } from '../context';
import type { Route } from '../http/route';

export const discoveryRoutes = (_context: Context): Route[] => [];

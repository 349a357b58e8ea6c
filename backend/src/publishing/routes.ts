import type { Context } from '../context';
import type { Route } from '../http/route';

export const editorRoutes = (_context: Context): Route[] => [];

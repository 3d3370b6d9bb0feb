// STUB
import type { Route } from '../../http/defineRoute.js';

export const voucherRoutes: Route[] = [];

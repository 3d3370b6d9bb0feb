import type { Route } from './http/defineRoute.js';
import { authRoutes } from './modules/auth/authRoutes.js';
import { candidateRoutes } from './modules/candidates/candidateRoutes.js';
import { examRoutes } from './modules/exams/examRoutes.js';
import { healthRoutes } from './modules/health/healthRoutes.js';
import { productRoutes } from './modules/products/productRoutes.js';
import { userRoutes } from './modules/users/userRoutes.js';

export const routes: Route[] = [
  ...authRoutes,
  ...candidateRoutes,
  ...examRoutes,
  ...healthRoutes,
  ...productRoutes,
  ...userRoutes,
];

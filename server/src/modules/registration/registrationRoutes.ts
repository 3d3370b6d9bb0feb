import { definePublicRoute, defineRoute } from '../../http/defineRoute.js';
import { fileResponseSchema } from '../../http/fileResponse.js';
import { idParamsSchema } from '../../http/schemas.js';
import { candidateSchema } from '../candidates/candidateSchemas.js';
import { getRegistrationPage, submitRegistrationForm } from './registrationPageService.js';
import {
  codeParamsSchema,
  codeQuerySchema,
  registrationFormSchema,
  staffRegistrationSchema,
} from './registrationSchemas.js';
import { registerCandidateAsStaff } from './registrationService.js';

export const registrationRoutes = [
  definePublicRoute({
    operationId: 'getRegistrationCodePage',
    summary: 'Ask a candidate for their registration code, or look up the typed code',
    method: 'get',
    path: '/register',
    query: codeQuerySchema,
    response: fileResponseSchema,
    responseContentType: 'text/html',
    handle: ({ context, query }) => getRegistrationPage(context, query.code),
  }),
  definePublicRoute({
    operationId: 'getRegistrationPage',
    summary: "Show a candidate's registration form, or why it is closed",
    method: 'get',
    path: '/register/:code',
    params: codeParamsSchema,
    response: fileResponseSchema,
    responseContentType: 'text/html',
    handle: ({ context, params }) => getRegistrationPage(context, params.code),
  }),
  definePublicRoute({
    operationId: 'submitRegistrationForm',
    summary: 'Register the candidate who holds the code',
    method: 'post',
    path: '/register/:code',
    params: codeParamsSchema,
    body: registrationFormSchema,
    isFormBody: true,
    response: fileResponseSchema,
    responseContentType: 'text/html',
    handle: ({ context, params, body }) => submitRegistrationForm(context, params.code, body),
  }),
  defineRoute({
    operationId: 'registerCandidate',
    summary: 'Register a candidate on their behalf',
    method: 'post',
    path: '/candidates/:id/registration',
    params: idParamsSchema,
    body: staffRegistrationSchema,
    status: 201,
    response: candidateSchema,
    handle: ({ context, params, body }) => registerCandidateAsStaff(context, params.id, body),
  }),
];

import { createScenario } from '../../dev/scenario/createScenario.js';
import { getSampleRequest, getSampleToken } from '../../dev/scenario/getSampleRequest.js';
import { sendSampleRequest } from '../../dev/scenario/sampleRequest.js';
import { baseUrl, dependencies } from '../testServer.js';

/** Creates a scenario, its valid request for `route`, and a function that sends any request. */
export async function prepareOperation(route, size = 2) {
  const scenario = await createScenario(dependencies, size);
  const validRequest = getSampleRequest(scenario, route.operationId);
  const token = getSampleToken(scenario, route.operationId);
  return {
    scenario,
    validRequest,
    sendRequest: (request = validRequest) => sendSampleRequest(baseUrl, route, request, token),
  };
}

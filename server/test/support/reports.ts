import type { FastifyInstance } from 'fastify';
import type { RequestSide } from '../../src/db/schema/requests.js';
import { createAcceptedRequest, type TestRequest } from './requests.js';
import { sendAs } from './send.js';

export interface TestReport extends Omit<TestRequest, 'id'> {
  id: string;
  requestId: string;
  url: string;
}

/** Creates an open spam report on an accepted request, between new accounts unless `parties` names them. */
export async function createOpenReport(
  app: FastifyInstance,
  reporterSide: RequestSide,
  parties: Partial<Omit<TestRequest, 'id'>> = {},
): Promise<TestReport> {
  const request = await createAcceptedRequest(app, {}, parties);
  const route = `POST /requests/${request.id}/report`;
  const { id } = await sendAs(app, request[reporterSide], route, { reason: 'spam' });
  return { ...request, id, requestId: request.id, url: `/editor/reports/${id}` };
}

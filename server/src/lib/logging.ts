import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import { unwrapQueryError } from '../db/errors.js';

export interface LogStream {
  write(line: string): void;
}

interface SerializedError {
  [property: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Properties of Node, pg and Nodemailer errors that describe a failure without quoting input. */
const SAFE_ERROR_PROPERTIES = [
  'code',
  'syscall',
  'table',
  'column',
  'constraint',
  'routine',
  'command',
  'responseCode',
];

// Nodemailer's socket, TLS and DNS failures, whose messages name only the relay.
const SAFE_MESSAGE_CODES = ['ESOCKET', 'ETLS', 'EDNS'];

/** Omits other messages, in which libraries quote query parameters, recipients and file contents. */
function serializeError(wrappedError: unknown): SerializedError {
  const cause = unwrapQueryError(wrappedError);
  const error: NodeJS.ErrnoException = cause instanceof Error ? cause : new Error();
  const properties = Object.entries(error).filter(([name]) => SAFE_ERROR_PROPERTIES.includes(name));
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    ...Object.fromEntries(properties),
    type: error.constructor.name,
    message: SAFE_MESSAGE_CODES.includes(error.code ?? '') ? error.message : '[redacted]',
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}

/** Gives the route's pattern, because a URL holds search text. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

export const logSerializers = { err: serializeError, req: serializeRequest };

/** Writes one line per request, and replaces Fastify's lines that would quote a URL or an error. */
export class RedactingLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const { statusCode, elapsedTime } = reply;
    const entry = { req: request, statusCode, durationMs: Math.round(elapsedTime) };
    if (error) reply.log.error({ ...entry, err: error }, 'Response failed');
    else reply.log.info(entry, 'Request completed');
  }

  override replyAlreadySent(error: Error, request: FastifyRequest): void {
    request.log.warn({ req: request, err: error }, 'Reply was already sent');
  }

  override headersAlreadySent(error: Error, request: FastifyRequest): void {
    this.replyAlreadySent(error, request);
  }
}

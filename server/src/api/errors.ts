import { STATUS_CODES } from "node:http";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

export class HttpError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}

/** Logs only unexpected errors, and never with the request's address, query string or body. */
export function handleError(error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply): void {
  const statusCode = error.statusCode ?? 500;
  const isUnexpected = statusCode >= 500 && !(error instanceof HttpError);
  if (isUnexpected) request.log.error({ err: error, route: request.routeOptions.url }, "Request failed");
  const message = isUnexpected ? "Unexpected server error" : error.message;
  reply.code(statusCode).send({ statusCode, error: STATUS_CODES[statusCode], message });
}

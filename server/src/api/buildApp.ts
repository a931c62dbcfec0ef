import etag from "@fastify/etag";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from "fastify";
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import type { Config } from "../config";
import type { Clock } from "../pipeline/clock";
import { handleError, HttpError } from "./errors";
import type { MarketView } from "./MarketState";
import { addListRoutes } from "./routes/lists";
import { createRouteContext } from "./routes/routeContext";
import { addBacktestRoute, addScreenRoute } from "./routes/screener";
import { addSnapshotRoute } from "./routes/snapshot";
import { addStatusRoutes } from "./routes/status";
import { addStockRoutes } from "./routes/stocks";

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
/** Frees the response of a client that has stopped reading. */
const INACTIVITY_TIMEOUT_MS = 60_000;
const DRAIN_TIMEOUT_MS = 5000;
/**
 * The two that apply to JSON. Helmet adds the rest for the HTML of /docs only, because it rebuilds
 * them on each request.
 */
const SECURITY_HEADERS = { "x-content-type-options": "nosniff", "strict-transport-security": "max-age=31536000" };

export interface AppOptions {
  config: Pick<Config, "RATE_LIMIT_PER_MINUTE" | "BACKTEST_RATE_LIMIT_PER_MINUTE" | "TRUSTED_PROXIES">;
  market: MarketView;
  clock: Clock;
  logger: FastifyBaseLogger;
}

/** An empty value means "not given". */
function parseQueryString(queryString: string): Record<string, string> {
  return Object.fromEntries([...new URLSearchParams(queryString)].filter(([, value]) => value.trim() !== ""));
}

export async function buildApp({ config, market, clock, logger }: AppOptions): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: logger,
    // A request log would record addresses and, through `codes`, watchlists.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: INACTIVITY_TIMEOUT_MS,
    // The default would also limit the onReady hook, which loads the publication.
    pluginTimeout: 0,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    routerOptions: { querystringParser: parseQueryString },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);

  app.addHook("onRequest", (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  // Closing waits without limit for a connection that has sent no request yet, as browsers and
  // proxies open in advance, and for the keep-alive timeout of one with a request in progress.
  app.addHook("preClose", (done) => {
    setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    done();
  });
  await app.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: "1 minute",
    // A shared cache would give one client's counters to every other client.
    addHeadersOnExceeding: { "x-ratelimit-limit": false, "x-ratelimit-remaining": false, "x-ratelimit-reset": false },
  });
  await app.register(etag);
  await app.register(swagger, {
    openapi: { info: { title: "Lotwise API", version: "1" } },
    transform: jsonSchemaTransform,
  });
  await app.register(async (docs) => {
    await docs.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
    await docs.register(swaggerUi, { routePrefix: "/docs" });
  });

  const context = createRouteContext(app, market, clock);
  addStatusRoutes(context);
  addSnapshotRoute(context);
  addListRoutes(context);
  addStockRoutes(context);
  addScreenRoute(context);
  addBacktestRoute(context, config.BACKTEST_RATE_LIMIT_PER_MINUTE);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, "No route has this method and path; /docs lists the routes");
  });
  return app;
}

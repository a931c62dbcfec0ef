import { apiErrorSchema, dateQuerySchema, publishedSnapshotSchema } from "@lotwise/core";
import { sendEncodedJson } from "../encodedJson";
import { requirePublication, type RouteContext } from "./routeContext";

const schema = {
  summary: "The data behind every list call, as of one trading day",
  querystring: dateQuerySchema,
  response: { 200: publishedSnapshotSchema, default: apiErrorSchema },
};

export function addSnapshotRoute({ app, market, datedSnapshots }: RouteContext): void {
  app.get("/v1/snapshot", { schema }, async ({ query }, reply) => {
    const publication = requirePublication(market);
    const date = query.date ?? publication.snapshot.dataDate;
    await sendEncodedJson(reply, await datedSnapshots.getEncodedSnapshot(reply, publication, date));
  });
}

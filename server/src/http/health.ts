import type { Services } from "../services";
import type { Api } from "./api";

export function healthRoutes(api: Api, { database, store }: Services) {
  const config = { public: true };

  api.get("/health", { config, schema: { summary: "Whether the process runs", answer: "Health" } }, async () => ({
    status: "ok",
  }));

  const schema = { summary: "Whether the database and the file store can be used", answer: "Health" };
  api.get("/ready", { config, schema }, async () => {
    await Promise.all([database.use(({ executeSql }) => executeSql("select 1")), store.check()]);
    return { status: "ok" };
  });
}

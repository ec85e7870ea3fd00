import { startBackground } from "../jobs/background";
import { OperatorError } from "../operator-error";
import { openServices } from "../services";
import { readSettings } from "../settings";
import { stopRequested } from "./signals";

export async function worker() {
  const settings = readSettings({ ...process.env, RUN_JOBS: "true" });
  if (!settings.databaseUrl) {
    throw new OperatorError(
      "A worker needs DATABASE_URL. With the embedded database, the server reads reports itself.",
    );
  }
  const services = await openServices(settings);
  const stopBackground = await startBackground(services);
  const stop = stopRequested();
  console.log("The worker is waiting for reports.");
  await stop;
  await stopBackground();
  await services.close();
}

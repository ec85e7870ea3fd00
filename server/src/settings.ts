import { resolve } from "node:path";
import { PLANS } from "@lab-tracker/core";
import { array, number, object, string, ValidationError, type StringSchema } from "yup";
import { OperatorError } from "./operator-error";
import { WEB_BUILD_DIR } from "./paths";

type Environment = Record<string, string | undefined>;

export const MEGABYTE = 1024 * 1024;

function whole(min: number, max: number, fallback: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return number().typeError(message).integer(message).min(min, message).max(max, message).default(fallback);
}

const choice = <Choice extends string>(choices: readonly Choice[], fallback: Choice) =>
  string<Choice>()
    .lowercase()
    .oneOf(choices, `must be one of: ${choices.join(", ")}`)
    .default(fallback);

const url = (...schemes: string[]) =>
  string().test(
    "url",
    `must be a URL that starts with ${schemes.map((scheme) => `${scheme}://`).join(" or ")}`,
    (text) => !text || (URL.canParse(text) && schemes.some((scheme) => text.startsWith(`${scheme}://`))),
  );

const list = (item: StringSchema) =>
  array(item.required("lists nothing"))
    .transform((_, text: string) => text.toLowerCase().match(/[^\s,;]+/g) ?? [""])
    .default([]);

const neededWith = (other: string, field = string()) =>
  field.when(other, { is: Boolean, then: (schema) => schema.required(`is needed with ${other}`) });

const schema = object({
  HOST: string().default("127.0.0.1"),
  PORT: whole(0, 65535, 4310),
  DATA_DIR: string().default("data"),
  DEMO_DIR: string().default("demo-data"),
  WEB_DIR: string().default(WEB_BUILD_DIR),
  DATABASE_URL: url("postgres", "postgresql"),
  S3_BUCKET: string().when("S3_ENDPOINT", { is: Boolean, then: (text) => text.required("is needed with S3_ENDPOINT") }),
  S3_ENDPOINT: url("http", "https").test(
    "needed",
    "is needed with S3_BUCKET",
    (endpoint, { parent }) => Boolean(endpoint) || !parent.S3_BUCKET,
  ),
  S3_REGION: string().default("us-east-1"),
  S3_ACCESS_KEY_ID: neededWith("S3_BUCKET"),
  S3_SECRET_ACCESS_KEY: neededWith("S3_BUCKET"),
  SMTP_URL: url("smtp", "smtps"),
  MAIL_FROM: string(),
  ALLOWED_EMAILS: list(string().email("must list e-mail addresses")),
  DEFAULT_PLAN: choice(PLANS, "free"),
  TRUSTED_PROXIES: list(string().matches(/^(loopback|[\da-f.:]+(\/\d+)?)$/, "must list IP addresses or ranges")),
  CORS_ORIGINS: list(url("http", "https")),
  RUN_JOBS: choice(["true", "false"] as const, "true"),
  SESSION_DAYS: whole(1, 3650, 90),
  REQUESTS_PER_MINUTE: whole(1, 1e9, 6000),
  ACCOUNT_STORAGE_MB: whole(1, 1e9, 10_240),
  LOG_LEVEL: choice(["silent", "error", "warn", "info"] as const, "warn"),
  READER: choice(["real", "fixed", "failing"] as const, "real"),
});

export const SETTING_NAMES = Object.keys(schema.fields);

function validated(environment: Environment) {
  const given = SETTING_NAMES.map((name) => [name, environment[name]?.trim() || undefined]);
  try {
    return schema.validateSync(Object.fromEntries(given), { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const faults = error.inner.map(({ path = "", message }) => `${path.replace(/\[\d+\]/, "")} ${message}.`);
    throw new OperatorError([...new Set(faults)].join("\n"));
  }
}

/** The demo lets anyone in, so it takes no setting that could lead it to real records or off this machine. */
function forDemo(environment: Environment): Environment {
  const { PORT, WEB_DIR, DEFAULT_PLAN, CORS_ORIGINS, LOG_LEVEL, READER } = environment;
  const [DEMO_DIR, DATA_DIR] = [environment.DEMO_DIR?.trim() || "demo-data", environment.DATA_DIR?.trim() || "data"];
  if (resolve(DEMO_DIR) === resolve(DATA_DIR)) throw new OperatorError("DEMO_DIR must differ from DATA_DIR.");
  return { PORT, WEB_DIR, DEFAULT_PLAN, CORS_ORIGINS, LOG_LEVEL, READER, DEMO_DIR, REQUESTS_PER_MINUTE: "1000000" };
}

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(environment: Environment, { demo = false } = {}) {
  const values = validated(demo ? forDemo(environment) : environment);
  if (values.READER !== "real" && !demo) {
    throw new OperatorError("READER chooses a stand-in that makes results up, so only the demo takes it.");
  }
  if (values.RUN_JOBS === "false" && !values.DATABASE_URL) {
    throw new OperatorError("RUN_JOBS=false needs DATABASE_URL, since no worker can reach the embedded database.");
  }
  const { S3_BUCKET: bucket, S3_ACCESS_KEY_ID: accessKeyId = "", S3_SECRET_ACCESS_KEY: secretAccessKey = "" } = values;
  return {
    demo,
    host: values.HOST,
    port: values.PORT,
    dataDir: resolve(demo ? values.DEMO_DIR : values.DATA_DIR),
    webDir: resolve(values.WEB_DIR),
    databaseUrl: values.DATABASE_URL,
    s3: bucket
      ? {
          bucket,
          endpoint: values.S3_ENDPOINT,
          region: values.S3_REGION,
          credentials: { accessKeyId, secretAccessKey },
        }
      : undefined,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    allowedEmails: values.ALLOWED_EMAILS,
    defaultPlan: values.DEFAULT_PLAN,
    trustedProxies: values.TRUSTED_PROXIES,
    corsOrigins: values.CORS_ORIGINS,
    runsJobs: values.RUN_JOBS === "true",
    sessionDays: values.SESSION_DAYS,
    requestsPerMinute: values.REQUESTS_PER_MINUTE,
    accountStorageBytes: values.ACCOUNT_STORAGE_MB * MEGABYTE,
    logLevel: values.LOG_LEVEL,
    reader: values.READER,
  };
}

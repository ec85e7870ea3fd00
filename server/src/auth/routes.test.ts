import { beforeEach, expect, test } from "vitest";
import { testServer } from "../testing/test-server";
import { SIGN_IN_LIMITS } from "./limits";

const server = await testServer();
const visitor = server.client();

async function codeFor(email) {
  await visitor.post("/auth/code", { email });
  return server.codes.get(email);
}
const verify = (email, code) => visitor.send("POST", "/auth/verify", { email, code });
const signIn = async (email) => server.client((await verify(email, await codeFor(email))).body.token);
const another = (code) => (code === "000000" ? "000001" : "000000");
const statusOf = async (api) => (await api.send("GET", "/account")).status;

beforeEach(() => server.sql("delete from sign_in_counts"));

test("a code signs in once, however the address and code are typed", async () => {
  expect(await visitor.post("/auth/code", { email: " Ada@Example.COM " })).toEqual({ delivery: "mail" });
  const code = server.codes.get("ada@example.com");
  const answers = await Promise.all(
    [1, 2].map(() => verify("ADA@example.com", `${code.slice(0, 3)} ${code.slice(3)}`)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect(answers.find(({ status }) => status === 200).body.user.email).toBe("ada@example.com");
});

test("it is a first visit until the notice is accepted", async () => {
  const email = "new@example.com";
  const first = (await verify(email, await codeFor(email))).body;
  await server.client(first.token).patch("/account", { disclaimerAcceptedAt: "2026-03-01T10:00:00+01:00" });
  const second = (await verify(email, await codeFor(email))).body;
  expect([first.firstVisit, second.firstVisit]).toEqual([true, false]);
  expect(second).toMatchObject({
    instanceId: first.instanceId,
    user: { id: first.user.id, disclaimerAcceptedAt: "2026-03-01T09:00:00.000Z" },
  });
});

test("a code has five tries", async () => {
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 422],
  ]) {
    const code = await codeFor("tries@example.com");
    const wrong = await Promise.all(
      Array.from({ length: wrongTries }, () => verify("tries@example.com", another(code))),
    );
    for (const answer of wrong) expect(answer).toMatchObject({ status: 422, body: { code: "wrong_code" } });
    expect((await verify("tries@example.com", code)).status).toBe(status);
  }
});

test("a code lasts ten minutes, and serves one address", async () => {
  const code = await codeFor("late@example.com");
  expect((await verify("other@example.com", code)).status).toBe(422);
  await server.sql("update sign_in_codes set expires_at = expires_at - interval '10 minutes'");
  expect((await verify("late@example.com", code)).status).toBe(422);
});

test("codes and tokens are stored hashed", async () => {
  const { token } = await signIn("hashed@example.com");
  const code = await codeFor("hashed@example.com");
  const rows = [...(await server.sql("select * from sessions")), ...(await server.sql("select * from sign_in_codes"))];
  expect(rows.flatMap(Object.values)).not.toContain(token);
  expect(rows.flatMap(Object.values)).not.toContain(code);
});

test("an address gets only so many codes, until its time is up", async () => {
  for (let sent = 0; sent < SIGN_IN_LIMITS.codesForAddress.max; sent++) await codeFor("eager@example.com");
  const refused = await visitor.fetch("POST", "/auth/code", { email: "EAGER@example.com" });
  expect([refused.status, (await refused.json()).message]).toEqual([429, expect.stringContaining("15 minutes")]);
  expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(800);
  await codeFor("patient@example.com");
  await server.sql("update sign_in_counts set resets_at = now()");
  await codeFor("eager@example.com");
});

test("a client is limited across addresses, whatever it claims to be forwarded for", async () => {
  await verify("one@example.com", another(await codeFor("one@example.com")));
  await server.sql("update sign_in_counts set count = 1000");
  const body = { email: "two@example.com", code: "123456" };
  for (const path of ["/auth/code", "/auth/verify"]) {
    expect((await visitor.send("POST", path, body, { "x-forwarded-for": "192.0.2.7" })).status).toBe(429);
  }
});

test("signing out ends one session, or all of the account's", async () => {
  const [phone, tablet, laptop] = [
    await signIn("a@example.com"),
    await signIn("a@example.com"),
    await signIn("a@example.com"),
  ];
  const stranger = await signIn("b@example.com");
  await phone.post("/auth/sign-out");
  expect([await statusOf(phone), await statusOf(tablet)]).toEqual([401, 200]);
  await tablet.post("/auth/sign-out", { everywhere: true });
  expect([await statusOf(tablet), await statusOf(laptop), await statusOf(stranger)]).toEqual([401, 401, 200]);
});

test("a session lasts while it is used, and expires when it is not", async () => {
  const api = await signIn("idle@example.com");
  const after = async (days) => {
    await server.sql(`update sessions set expires_at = expires_at - interval '${days} days'`);
    return statusOf(api);
  };
  expect([await after(89), await after(89), await after(91)]).toEqual([200, 200, 401]);
});

test("ALLOWED_EMAILS shuts others out, without telling who is in", async () => {
  const former = await signIn("former@example.com");
  await server.restart({ ALLOWED_EMAILS: "family@example.com" });
  expect(await visitor.post("/auth/code", { email: "guest@example.com" })).toEqual({ delivery: "mail" });
  expect(server.codes.has("guest@example.com")).toBe(false);
  expect([await statusOf(former), await statusOf(await signIn("family@example.com"))]).toEqual([401, 200]);
});

import { format } from "prettier";
import { expect, test } from "vitest";
import { describeApi } from "./openapi";

test("docs/openapi.json describes the routes as they are (vitest -u writes it)", async () => {
  const description = await describeApi();
  const json = JSON.stringify(description);
  for (const [, name] of json.matchAll(/schemas\/(\w+)/g)) expect(description.components.schemas).toHaveProperty(name);
  await expect(await format(json, { parser: "json", printWidth: 120 })).toMatchFileSnapshot(
    "../../../docs/openapi.json",
  );
});

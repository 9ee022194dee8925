import { afterAll, expect, test } from "vitest";

import { ModelFile } from "@skyglint/api/catalog/models";
import { startTestServer } from "@skyglint/tests/support/server";

const server = await startTestServer();
afterAll(() => server.stop());

async function downloadModel(file) {
  const bytes = Buffer.from(await (await fetch(`${server.url}/models/${file}`)).arrayBuffer());
  // A GLB's JSON follows a header of 20 bytes, which gives its length.
  return { bytes, gltf: JSON.parse(bytes.toString("utf8", 20, 20 + bytes.readUInt32LE(12))) };
}

test.each(ModelFile.options)("%s is under 500 KB", async (file) => {
  expect((await downloadModel(file)).bytes.length).toBeLessThan(500_000);
});

test.each(ModelFile.options)("%s is one mesh, with no textures or extensions", async (file) => {
  const { gltf } = await downloadModel(file);
  expect(gltf.meshes).toHaveLength(1);
  expect(gltf).not.toHaveProperty("images");
  expect(gltf).not.toHaveProperty("extensionsUsed");
});

test("the ISS is 109 m wide", async () => {
  const { gltf } = await downloadModel("iss.glb");
  const bounds = gltf.accessors
    .filter(({ min }) => min)
    .flatMap(({ min, max }) => [min[0], max[0]]);
  expect(Math.max(...bounds) - Math.min(...bounds)).toBeCloseTo(109, 0);
});

test("a model may be cached for a week", async () => {
  const { headers } = await server.api.get("/models/gps.glb");
  expect(headers.get("Cache-Control")).toBe("public, max-age=604800");
});

test("an unchanged model is not sent again", async () => {
  const { headers } = await server.api.get("/models/gps.glb");
  const again = await fetch(`${server.url}/models/gps.glb`, {
    headers: { "If-None-Match": headers.get("ETag") },
  });
  expect(again.status).toBe(304);
});

test.each(["mir.glb", "..%2F..%2Fpackage.json"])("the file %s is refused", async (file) => {
  expect(await server.api.get(`/models/${file}`)).toMatchObject({
    status: 400,
    body: { code: "invalid_request" },
  });
});

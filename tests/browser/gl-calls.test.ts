// A browser takes any WebGL call, so only a list of them shows what a phone's expo-gl would not.
import { expect, test } from "vitest";

import { startPreview } from "./preview";
import { flipOption } from "./sky";

const { open } = await startPreview({ jobs: ["catalog", "transmitters", "descriptions"] });

const THROWS =
  /^(compressedTex|renderbufferStorageMultisample|\w*Sync|get(BufferSubData|Uniform\b|TexParameter|VertexAttrib|Renderbuffer|Framebuffer|ActiveUniformBlockParameter))/;
/** It uploads the wrong bytes when it is given a part of an array. */
const UPLOADS_A_RANGE = /^bufferSubData with [45]/;
/** These hold up JavaScript until the GL thread has caught up. */
const WAITS = /^(get|is|check|readPixels|finish)/;
/** A second on the Globe. */
const STEADY_FRAMES = 5;

/** Runs in the page. */
function recordCalls() {
  const { prototype } = WebGL2RenderingContext;
  window.glCalls = [];
  for (const [name, { value: call }] of Object.entries(
    Object.getOwnPropertyDescriptors(prototype),
  )) {
    if (typeof call !== "function") continue;
    prototype[name] = function (...values) {
      window.glCalls.push(`${name} with ${values.length} values`);
      return call.apply(this, values);
    };
  }
}

function readCalls(page) {
  return page.evaluate(() => window.glCalls);
}

function count(calls, name) {
  return calls.filter((call) => call.startsWith(`${name} `)).length;
}

async function showEveryLayer(page) {
  await flipOption(page, "Camera");
  await flipOption(page, "Aircraft");
}

function turnModel(page) {
  return page.getByRole("button", { name: "Turn the model" }).click();
}

test.each([
  ["the Globe", { route: "/?focus=25544", programs: 7 }],
  ["Sky", { route: "/sky?find=25544", programs: 6, prepare: showEveryLayer }],
  ["the 3D model", { route: "/object/25544", programs: 1, interact: turnModel }],
])(
  "%s makes no call that expo-gl lacks, nor one that waits once it is running",
  async (_, { route, programs, prepare, interact }) => {
    const page = await open(route, { hold: null }, recordCalls);
    await prepare?.(page);
    await expect.poll(async () => count(await readCalls(page), "linkProgram")).toBe(programs);
    const startLength = (await readCalls(page)).length;

    await expect
      .poll(async () => {
        await interact?.(page);
        return count((await readCalls(page)).slice(startLength), "clear");
      })
      .toBeGreaterThan(STEADY_FRAMES);

    const calls = await readCalls(page);
    expect(calls.filter((call) => THROWS.test(call) || UPLOADS_A_RANGE.test(call))).toEqual([]);
    expect(calls.slice(startLength).filter((call) => WAITS.test(call))).toEqual([]);
  },
);

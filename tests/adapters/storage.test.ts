import { openStorage } from "@/services/storage";
import { createMemoryStorage } from "@skyglint/dev-app/stand-ins/storage";

const mockFiles = { app: createMemoryStorage(), catalog: createMemoryStorage() };

jest.mock("react-native-nitro-modules", () => ({
  NitroModules: {
    createHybridObject: () => ({
      getBaseDirectory: () => "/mmkv",
      getAppGroupDirectory() {},
      initializeMMKV() {},
      createMMKV: ({ id }) => mockFiles[id],
    }),
  },
}));

// MMKV leaves out its native half when it sees that it is under Jest.
beforeEach(() => void jest.replaceProperty(process, "env", { NODE_ENV: "test" }));
afterEach(() => void jest.restoreAllMocks());

test("a value is there when its store is opened again", () => {
  openStorage("app").set("settings", "{}");

  expect(openStorage("app").getString("settings")).toBe("{}");
});

test("stores are kept apart", () => {
  openStorage("app").set("settings", "{}");

  expect(openStorage("catalog").getString("settings")).toBeUndefined();
});

test("a write to a full phone throws", () => {
  jest.spyOn(mockFiles.app, "set").mockImplementation(() => {
    throw new Error("Failed to set value");
  });

  expect(() => openStorage("app").set("settings", "{}")).toThrow("Failed to set value");
});

// three calls this as it loads, and React Native's `process` does not have it.
const runtime: object & { emitWarning?: unknown } = process;
runtime.emitWarning ??= (): void => {};

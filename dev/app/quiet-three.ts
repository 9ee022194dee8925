import "@/polyfills";
import { setConsoleFunction } from "three";

// Fiber causes these whenever a scene starts or ends, and there is nothing for us to mend.
const HARMLESS =
  /Clock: This module has been deprecated|WEBGL_lose_context extension not supported/;

setConsoleFunction((level, message, ...details) => {
  if (!HARMLESS.test(message)) console[level](message, ...details);
});

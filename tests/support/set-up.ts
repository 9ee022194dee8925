import { afterAll } from "vitest";

import { dropSpareDatabases } from "./spare-databases";

afterAll(dropSpareDatabases);

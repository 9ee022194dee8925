import type { Services } from "@/services/services";

export type PerApp<Value> = (services: Services) => Value;

/** Makes a value on first use, and keeps it for as long as the app that has these services. */
export function oncePerApp<Value extends object>(create: PerApp<Value>): PerApp<Value> {
  const values = new WeakMap<Services, Value>();
  return (services) => {
    const value = values.get(services) ?? create(services);
    values.set(services, value);
    return value;
  };
}

export { SkyScreen as default } from "@/components/sky/sky-screen";

// An error here leaves the other tabs in use.
export { CrashScreen as ErrorBoundary } from "@/components/navigation/error-screens";

export { GlobeScreen as default } from "@/components/globe/globe-screen";

// An error here leaves the other tabs in use.
export { CrashScreen as ErrorBoundary } from "@/components/navigation/error-screens";

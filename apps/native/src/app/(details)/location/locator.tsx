export { LocatorScreen as default } from "@/components/places/locator-screen";

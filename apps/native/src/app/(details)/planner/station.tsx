export { StationScreen as default } from "@/components/radio/station-screen";

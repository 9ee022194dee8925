export { LocationScreen as default } from "@/components/places/location-screen";

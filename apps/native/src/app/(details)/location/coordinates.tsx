export { CoordinatesScreen as default } from "@/components/places/coordinates-screen";

export { CityScreen as default } from "@/components/places/city-screen";

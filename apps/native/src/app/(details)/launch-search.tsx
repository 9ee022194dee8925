export { LaunchSearchScreen as default } from "@/components/events/launch-search-screen";

export { ObjectsScreen as default } from "@/components/globe/objects-screen";

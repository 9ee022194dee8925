export { FiltersScreen as default } from "@/components/catalog/filters-screen";

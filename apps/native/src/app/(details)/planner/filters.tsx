export { PlannerFiltersScreen as default } from "@/components/radio/planner-filters";

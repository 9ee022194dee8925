export { PlannerScreen as default } from "@/components/radio/planner-screen";

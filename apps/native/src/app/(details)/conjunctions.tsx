export { ConjunctionsScreen as default } from "@/components/events/conjunction-lists";

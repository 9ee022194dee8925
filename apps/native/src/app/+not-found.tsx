export { NotFoundScreen as default } from "@/components/navigation/error-screens";

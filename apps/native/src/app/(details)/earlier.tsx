export { EarlierScreen as default } from "@/components/sky/earlier-screen";

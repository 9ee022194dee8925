export { HandleScreen as default } from "@/components/account/handle-screen";

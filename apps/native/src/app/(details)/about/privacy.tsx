export { PrivacyScreen as default } from "@/components/about/privacy-screen";

export { LicencesScreen as default } from "@/components/about/licences-screen";

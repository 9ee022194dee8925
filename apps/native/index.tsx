import { registerRootComponent } from "expo";
import type { ReactNode } from "react";

import { Root } from "@/root";
import { routes } from "@/routes";
import { createDeviceServices } from "@/services/device-services";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL: see apps/native/.env.example.");

const services = createDeviceServices(apiUrl);

function App(): ReactNode {
  return <Root services={services} routes={routes} />;
}

registerRootComponent(App);

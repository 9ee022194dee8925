import "@expo/metro-runtime";
import "./browser.css";
import { Toaster } from "burnt/web";
import type { ReactNode } from "react";

import { Root } from "@/root";
import { routes } from "@/routes";

import { DataMark } from "../data-mark";
import { steerByDragging } from "../stand-ins/steering";
import { takePreviewOptions } from "./options";
import { openPanel, Panel } from "./panel";
import { createBrowserServices } from "./services";

const options = takePreviewOptions();
const services = createBrowserServices(options, openPanel);
const route = location.pathname + location.search;

steerByDragging(services.motion);
// For steering the stand-ins from the browser's console, or from a test.
Object.assign(window, { services });

export function BrowserApp(): ReactNode {
  return (
    <>
      <Root services={services} routes={routes} location={route} />
      <Toaster theme="dark" position="top-center" />
      <services.dialogs.Host />
      {!options.bare && (
        <>
          <DataMark top={0} />
          <Panel services={services} />
        </>
      )}
    </>
  );
}

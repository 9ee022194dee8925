import "@expo/metro-runtime";
import "./browser.css";
import { type ReactNode, use } from "react";

import { Root } from "@/root";
import { routes } from "@/routes";

import { DATA_LABEL } from "../data-mark";
import { steerByDragging } from "../stand-ins/steering";
import { takePreviewOptions } from "./options";
import { openPanel, Panel } from "./panel";
import { createBrowserServices, startBrowserApp } from "./services";

const WIDEST_PHONE = 600;

const address = location.href;
const options = takePreviewOptions();
const services = createBrowserServices(options, openPanel);
const starting = startBrowserApp(services, options);
const route = location.pathname + location.search;

steerByDragging(services.motion);
// For steering the stand-ins from the browser's console, or from a test.
Object.assign(window.parent, { services });

export function BrowserApp(): ReactNode {
  // The app takes the window for the phone's screen, so a wide one gets a window inside it.
  if (innerWidth > WIDEST_PHONE && !options.bare) {
    // oxlint-disable-next-line react/iframe-missing-sandbox -- It holds this same page.
    return <iframe className="phone" title="Skyglint" src={address} />;
  }
  const app = use(starting);
  return (
    <>
      <Root app={app} routes={routes} location={route} />
      <services.dialogs.Host />
      {!options.bare && (
        <>
          <div className="data-mark">{DATA_LABEL}</div>
          <Panel services={services} />
        </>
      )}
    </>
  );
}

import type { ReactNode } from "react";

import { changePermission } from "../stand-ins/phone";
import type { BrowserServices } from "./services";

const PANEL_ID = "phone-panel";
const PERMISSIONS = ["location", "camera", "notifications"] as const;

export function openPanel(): void {
  document.getElementById(PANEL_ID)?.showPopover();
}

function Toggle({ label, onChange }: { label: string; onChange(on: boolean): void }): ReactNode {
  return (
    <label>
      <input type="checkbox" onChange={({ target }) => onChange(target.checked)} /> {label}
    </label>
  );
}

/** Stands in for the phone's Settings. It opens from a handle in the screen's left gutter. */
export function Panel({ services }: { services: BrowserServices }): ReactNode {
  return (
    <>
      <button className="panel-handle" popoverTarget={PANEL_ID}>
        Phone
      </button>
      <div id={PANEL_ID} className="panel" popover="auto">
        <strong>The stand-in phone</strong>
        <Toggle label="Offline" onChange={(offline) => services.network.setOnline(!offline)} />
        {PERMISSIONS.map((name) => (
          <Toggle
            key={name}
            label={`Deny ${name}`}
            onChange={(denied) => changePermission(services, name, denied ? "blocked" : "granted")}
          />
        ))}
      </div>
    </>
  );
}

import { useEffect, useState } from "react";
import type { Point } from "../../src/facilities/facility";
import { GANGNAM_STATION, type Controls } from "../browser/controls";

const PLACES: Record<string, Point> = {
  "Gangnam station": GANGNAM_STATION,
  "Seoul City Hall": { lat: 37.5665, lng: 126.978 },
  "Busan station": { lat: 35.1151, lng: 129.0415 },
  "Inje (rural)": { lat: 38.0695, lng: 128.1707 },
  "New York": { lat: 40.758, lng: -73.9855 },
};

const MODEL_MODES = { ok: "Working", slow: "Slow", failing: "Failing" };
const NETWORK: Record<Controls["network"], string> = {
  online: "Online",
  offline: "Offline",
  claimsOnline: "Dead, but reported online",
  claimsOffline: "Working, but reported offline",
  loginPage: "Wi-Fi login page",
};
const LOCATION: Record<Controls["location"], string> = {
  allowed: "Allowed",
  approximate: "Approximate",
  denied: "Denied",
  off: "Turned off",
  hanging: "Hanging",
};
const DIALER: Record<Controls["dialer"], string> = { working: "Working", none: "None (tablet)", failing: "Failing" };
const STORAGE: Record<Controls["storage"], string> = {
  working: "Working",
  full: "Full",
  unreadable: "Unreadable",
  hanging: "Hanging",
};

export function ModelField({ controlUrl }: { controlUrl: string }) {
  const [mode, setMode] = useState<keyof typeof MODEL_MODES>("ok");
  useEffect(() => {
    void fetch(controlUrl, { method: "POST", body: JSON.stringify({ mode }) });
  }, [controlUrl, mode]);
  return <Choice label="AI" options={MODEL_MODES} value={mode} onChange={setMode} />;
}

type PhoneFieldsProps = { controls: Controls; onChange: (changes: Partial<Controls>) => void };

export function PhoneFields({ controls, onChange }: PhoneFieldsProps) {
  const { network, location, position, dialer, storage, fontScale, screenReader } = controls;
  return (
    <>
      <Choice label="Network" options={NETWORK} value={network} onChange={(network) => onChange({ network })} />
      <Choice label="Location" options={LOCATION} value={location} onChange={(location) => onChange({ location })} />
      <label>
        Position
        <input
          list="places"
          placeholder="Gangnam station, or lat, lng"
          onChange={({ target }) => onChange({ position: readPlace(target.value) ?? position })}
        />
        <datalist id="places">
          {Object.keys(PLACES).map((name) => (
            <option key={name} value={name} />
          ))}
        </datalist>
      </label>
      <label>
        Clock (Korea)
        <input
          type="datetime-local"
          onChange={({ target }) => onChange({ clock: target.value ? `${target.value}+09:00` : null })}
        />
      </label>
      <Choice label="Dialer" options={DIALER} value={dialer} onChange={(dialer) => onChange({ dialer })} />
      <Choice label="Storage" options={STORAGE} value={storage} onChange={(storage) => onChange({ storage })} />
      <label>
        Text at {fontScale * 100}%
        <input
          type="range"
          min={1}
          max={2}
          step={0.25}
          value={fontScale}
          onChange={({ target }) => onChange({ fontScale: target.valueAsNumber })}
        />
      </label>
      <label>
        Screen reader
        <input
          type="checkbox"
          checked={screenReader}
          onChange={({ target }) => onChange({ screenReader: target.checked })}
        />
      </label>
    </>
  );
}

function readPlace(text: string): Point | undefined {
  if (!text) return GANGNAM_STATION;
  const [lat, lng] = text.split(",").map(parseFloat);
  return lat && lng ? { lat, lng } : PLACES[text];
}

type ChoiceProps<Value extends string> = {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

function Choice<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {Object.entries<string>(options).map(([option, text]) => (
          <option key={option} value={option}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

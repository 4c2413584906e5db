import { useEffect, useRef, useState } from "react";
import { appAddress, DEFAULT_CONTROLS, type Controls, type Handoff } from "../browser/controls";
import { ModelField, PhoneFields } from "./fields";
import type { Setup } from "./setup";

const FACILITIES: Record<Setup["facilities"], string> = {
  samples: "Facilities are fictional samples. Do not visit or call them.",
  recorded: "Facilities are recorded rows from PROVIDER_DATA. Their hours and beds are not live.",
  live: "Facilities are live, from the real provider.",
};

export function DevPage({ appUrl, functionsUrl, modelControlUrl, facilities }: Setup) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState(DEFAULT_CONTROLS);
  const [launch, setLaunch] = useState({ count: 0, controls });

  function change(changes: Partial<Controls>) {
    setControls({ ...controls, ...changes });
    frame.current?.contentWindow?.postMessage({ controls: { ...controls, ...changes } }, appUrl);
  }

  return (
    <>
      <iframe
        key={launch.count}
        ref={frame}
        title="Barogil"
        src={appAddress(appUrl, functionsUrl, launch.controls)}
        allow="autoplay"
      />
      <aside>
        <header>
          <h1>Barogil</h1>
          <a href={appAddress(appUrl, functionsUrl, controls)} target="_blank">
            Open alone
          </a>
          <button onClick={() => setLaunch({ count: launch.count + 1, controls })}>Restart app</button>
        </header>
        <p className={`source ${facilities}`}>{FACILITIES[facilities]}</p>
        <section className="fields">
          {modelControlUrl && <ModelField controlUrl={modelControlUrl} />}
          <PhoneFields controls={controls} onChange={change} />
        </section>
        <Handoffs />
      </aside>
    </>
  );
}

function Handoffs() {
  const [handoffs, setHandoffs] = useState<Handoff[]>([]);

  useEffect(() => {
    function record({ data: { handoff } }: MessageEvent<{ handoff?: Handoff }>) {
      if (handoff) setHandoffs((earlier) => [handoff, ...earlier]);
    }
    window.addEventListener("message", record);
    return () => window.removeEventListener("message", record);
  }, []);

  return (
    <section className="handoffs" role="log">
      {handoffs.length === 0 && <p>Calls, links, shared text and speech appear here. No call is placed.</p>}
      {handoffs.map(({ kind, text }, index) => (
        <p key={handoffs.length - index}>
          <b>{text.startsWith("tel:") ? "dialled" : kind}</b> {text}
        </p>
      ))}
    </section>
  );
}

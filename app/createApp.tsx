import { lazy, Suspense, useState, type ComponentType } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Lifeline } from "../components/emergency/Lifeline";
import { EMERGENCY_NUMBER } from "../src/emergency/numbers";
import { placeCall } from "../src/emergency/placeCall";
import type { Services } from "../src/services/services";

/** Everything but the 119 button sits behind this import, so none of it can delay or break that button. */
const loadApp = () => lazy(() => import("./App"));

export function createApp(services: Services): ComponentType {
  const call = (onNoDialer: () => void) => placeCall(services.links, EMERGENCY_NUMBER, onNoDialer);
  const starting = <Lifeline onCall={call} />;

  return function Barogil() {
    // `lazy` remembers a failed import, so each restart needs a new one.
    const [App, setApp] = useState(loadApp);
    return (
      <ErrorBoundary
        onReset={() => setApp(loadApp)}
        fallbackRender={({ resetErrorBoundary }) => <Lifeline onCall={call} onRestart={resetErrorBoundary} />}
      >
        <Suspense fallback={starting}>
          <App services={services} whileStarting={starting} />
        </Suspense>
      </ErrorBoundary>
    );
  };
}

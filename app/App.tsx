import { memoize } from "es-toolkit/function";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { ServicesContext, useServices } from "../src/hooks/useServices";
import { useSignal } from "../src/hooks/useSignal";
import { useSettings } from "../src/hooks/useSettings";
import { useStarted } from "../src/hooks/useStarted";
import { LanguageContext } from "../src/i18n/useT";
import type { Services } from "../src/services/services";
import { createStore } from "../src/store/store";
import { FontScaleContext } from "../src/ui/fontScale";
import { ReaderContext } from "../src/ui/screenReader";
import { RootNavigator } from "./navigation/RootNavigator";

/** The store outlives a crash, so recovering from one loses nothing that was still being saved. */
const storeFor = memoize(createStore);

export default function App({ services, whileStarting }: { services: Services; whileStarting: ReactNode }) {
  const { showBoundary } = useErrorBoundary();
  useEffect(() => services.catchFatalErrors(showBoundary), [services, showBoundary]);

  return (
    <ServicesContext value={services}>
      <Provider store={storeFor(services)}>
        <OnceStarted fallback={whileStarting}>
          <Preferences>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar style="dark" />
                <RootNavigator />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </Preferences>
        </OnceStarted>
      </Provider>
    </ServicesContext>
  );
}

function OnceStarted({ fallback, children }: { fallback: ReactNode; children: ReactNode }) {
  return useStarted() ? children : fallback;
}

/** Hands components what they need to know about the user, so that they need no store or services. */
function Preferences({ children }: { children: ReactNode }) {
  const { deviceLanguage, fontScale, screenReader, reader } = useServices();
  const [{ language }] = useSettings();
  return (
    <LanguageContext value={language ?? deviceLanguage()}>
      <FontScaleContext value={useSignal(fontScale)}>
        <ReaderContext value={useSignal(screenReader) ? reader : null}>{children}</ReaderContext>
      </FontScaleContext>
    </LanguageContext>
  );
}

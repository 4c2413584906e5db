import { startBackend } from "../../dev/stack/backend";

// The emulator's launcher needs ES modules, which Jest cannot load, so a test runs it in this process.
void startBackend().then(({ functionsUrl, folder, provider, model, logs, close }) => {
  const report = () =>
    process.send({
      functionsUrl,
      folder,
      providerUrl: provider.url,
      providerKey: provider.key,
      modelUrl: model.url,
      outgoingCalls: provider.calls.length + model.calls.length,
      output: logs(),
    });
  process.on("message", report).on("disconnect", close);
  report();
});

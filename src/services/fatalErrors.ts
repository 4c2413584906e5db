/** An error in a tap handler or a timer passes every error boundary, and would close a release build. */
export function catchFatalErrors(onFatal: (error: unknown) => void): () => void {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => (isFatal ? onFatal(error) : usual(error, isFatal)));
  return () => ErrorUtils.setGlobalHandler(usual);
}

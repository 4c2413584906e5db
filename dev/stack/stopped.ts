/** Settles on Ctrl-C. npm passes the signal on a second time, which must not cut the clean-up short. */
export function untilStopped(): Promise<unknown> {
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve).on("SIGHUP", resolve));
}

/** For comforts such as a buzz or a lit screen: a phone that refuses one must not interrupt first aid. */
export function bestEffort(attempt: Promise<unknown>): void {
  attempt.catch(() => {});
}

/** The link is made from the text on screen, so the digits dialled are the digits shown. */
export function telUrl(displayed: string): string {
  return `tel:${displayed.replace(/[^\d+]/g, "")}`;
}

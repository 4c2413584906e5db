const BLUE = "#1D4ED8";

export const PICTURE_SIZE = 1024;

/** Barogil's mark: a straight road to a place of care. It is one colour, so Android can tint it. */
function mark(colour: string, scale: number): string {
  const pin = "M0 96C-58 34-196-66-196-184a196 196 0 0 1 392 0C196-66 58 34 0 96Z";
  const plus = "M-32-262a32 32 0 0 1 64 0v46h46a32 32 0 0 1 0 64H32v46a32 32 0 0 1-64 0v-46h-46a32 32 0 0 1 0-64h46Z";
  const road = "M-62 132H62q14 0 23 11L250 344q22 30-16 30H-234q-38 0-16-30L-85 143q9-11 23-11Z";
  const dashes = "M-8 160H8l4 56h-24Z M-14 252h28l7 88h-42Z";
  return `<path d="${pin} ${plus} ${road} ${dashes}" fill="${colour}" fill-rule="evenodd" transform="scale(${scale})" />`;
}

const svg = (body: string) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${body}</svg>`;

/** Android may crop the adaptive icon and the splash to a circle 61% as wide, so their marks are smaller. */
export const PICTURES = {
  "icon.png": svg(`<rect x="-512" y="-512" width="1024" height="1024" fill="${BLUE}" />${mark("white", 0.92)}`),
  "adaptive-icon.png": svg(mark("white", 0.62)),
  "splash.png": svg(mark(BLUE, 0.7)),
};

export type Point = readonly [x: number, y: number];
export type Joint = readonly [x: number, y: number, radius: number];

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** In degrees clockwise from the right, as SVG turns. */
export function heading([fromX, fromY]: Point | Joint, [toX, toY]: Point | Joint): number {
  return Math.atan2(toY - fromY, toX - fromX) * DEGREES_PER_RADIAN;
}

function rim([x, y, radius]: Joint, degrees: number): string {
  const angle = degrees / DEGREES_PER_RADIAN;
  return `${(x + radius * Math.cos(angle)).toFixed(2)} ${(y + radius * Math.sin(angle)).toFixed(2)}`;
}

// Every outline below runs clockwise, so that overlapping ones fill as a single shape.

export function oval(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function box(x: number, y: number, width: number, height: number, corner: number): string {
  const arc = `A${corner} ${corner} 0 0 1`;
  const [right, bottom] = [x + width, y + height];
  return [
    `M${right - corner} ${y}${arc} ${right} ${y + corner}`,
    `V${bottom - corner}${arc} ${right - corner} ${bottom}`,
    `H${x + corner}${arc} ${x} ${bottom - corner}`,
    `V${y + corner}${arc} ${x + corner} ${y}Z`,
  ].join("");
}

function taper(from: Joint, to: Joint): string {
  const along = heading(from, to);
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const tangent = Math.acos((from[2] - to[2]) / length) * DEGREES_PER_RADIAN;
  const [left, right] = [along - tangent, along + tangent];
  return `M${rim(from, left)}L${rim(to, left)}L${rim(to, right)}L${rim(from, right)}Z`;
}

/** A limb cut square at its last joint, like a cuff or a hem. */
export function sleeve(...joints: Joint[]): string {
  return joints
    .map((joint, index) => {
      const next = joints[index + 1];
      return next ? oval(...joint) + taper(joint, next) : "";
    })
    .join("");
}

/** An arm, leg or finger that tapers from joint to joint and is round at both ends. */
export function limb(...joints: Joint[]): string {
  return [sleeve(...joints), ...joints.slice(-1).map((tip) => oval(...tip))].join("");
}

import type { LineAxis } from './lineAxis';
import { sortByCenterY, type TextBox } from './textBox';

/** Bounds the correction for stray text near the vanishing point. */
const MIN_PERSPECTIVE_SCALE = 0.5;

/** Weights by the squared length, because the angle of a short box is mostly noise. */
function getWeightedMean(axes: LineAxis[], getValue: (axis: LineAxis) => number): number {
  let valueSum = 0;
  let weightSum = 0;
  for (const axis of axes) {
    valueSum += getValue(axis) * axis.length ** 2;
    weightSum += axis.length ** 2;
  }
  return valueSum / weightSum;
}

/** Moves the mean center to the origin and turns the mean direction to an angle of 0. */
function rotateUpright(axes: LineAxis[]): LineAxis[] {
  const meanX = getWeightedMean(axes, ({ center }) => center.x);
  const meanY = getWeightedMean(axes, ({ center }) => center.y);
  const meanAngle = Math.atan2(
    getWeightedMean(axes, ({ angle }) => Math.sin(angle)),
    getWeightedMean(axes, ({ angle }) => Math.cos(angle)),
  );
  const cos = Math.cos(meanAngle);
  const sin = Math.sin(meanAngle);
  return axes.map((axis) => {
    const x = axis.center.x - meanX;
    const y = axis.center.y - meanY;
    const center = { x: x * cos + y * sin, y: y * cos - x * sin };
    return { ...axis, center, angle: axis.angle - meanAngle };
  });
}

/** Under perspective the lines converge. Returns the least-squares change of slope per pixel of y. */
function fitSlopeGradient(uprightAxes: LineAxis[]): number {
  const covariance = getWeightedMean(
    uprightAxes,
    ({ center, angle }) => center.y * Math.sin(angle),
  );
  // The thickness term keeps the fit stable when all the lines are in one row.
  const variance = getWeightedMean(
    uprightAxes,
    ({ center, thickness }) => center.y ** 2 + thickness ** 2,
  );
  return covariance / variance;
}

/** Removes rotation and convergence, so that a printed row has one `centerY`. Sorts by it. */
export function deskewLines(axes: LineAxis[]): TextBox[] {
  const uprightAxes = rotateUpright(axes);
  const slopeGradient = fitSlopeGradient(uprightAxes);
  return sortByCenterY(
    uprightAxes.map(({ text, center, length, thickness }) => {
      const perspectiveScale = Math.max(1 + slopeGradient * center.x, MIN_PERSPECTIVE_SCALE);
      return {
        text,
        left: center.x - length / 2,
        right: center.x + length / 2,
        centerY: center.y / perspectiveScale,
        height: thickness / perspectiveScale,
      };
    }),
  );
}

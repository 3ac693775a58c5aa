import type { CompanionLook } from '@abt/core';
import type { Pose } from './poses';

// Every function here runs on the UI thread, so morphing needs no React render.

const CENTRE = 100;
const GROUND = 184;

function oval(x: number, y: number, rx: number, ry: number, topRy?: number) {
  'worklet';
  return `M${x - rx} ${y}a${rx} ${topRy ?? ry} 0 0 1 ${2 * rx} 0a${rx} ${ry} 0 0 1 ${-2 * rx} 0z`;
}

function bothSides(draw: (side: number) => string) {
  'worklet';
  return draw(-1) + draw(1);
}

/** The point `length` from x, y in a direction, where 0° is straight up. */
function towards(x: number, y: number, degrees: number, length: number): [number, number] {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  return [x + length * Math.sin(radians), y - length * Math.cos(radians)];
}

function leaf(x: number, y: number, degrees: number, scale: number) {
  'worklet';
  const at = (turn: number, length: number) =>
    towards(x, y, degrees + turn, length * scale).join(' ');
  return `M${x} ${y}C${at(-54, 17)} ${at(-23, 30.5)} ${at(0, 38)}C${at(23, 30.5)} ${at(54, 17)} ${x} ${y}z`;
}

function crown({ lean, height, crownAngle, crownScale }: Pose, look: CompanionLook) {
  'worklet';
  const x = CENTRE + lean;
  const top = GROUND - height;
  const none = { stalks: 'M0 0', leaves: 'M0 0', petals: 'M0 0', buds: 'M0 0', ears: 'M0 0' };
  const stem = `M${x} ${top + 4}v-16`;

  switch (look) {
    case 'sprout':
      return {
        ...none,
        stalks: stem,
        leaves:
          leaf(x, top - 11, -crownAngle, 0.78 * crownScale) +
          leaf(x, top - 11, crownAngle, crownScale),
      };
    case 'blossom': {
      const [headX, headY] = towards(x, top, 2.6 * lean, 16 + 10 * crownScale);
      const petal = (turn: number) =>
        oval(
          ...towards(headX, headY, turn * 72 + lean, 11 * crownScale),
          8 * crownScale,
          8 * crownScale,
        );
      return {
        ...none,
        stalks: `M${x} ${top + 4}Q${x} ${top - 16} ${headX} ${headY}`,
        petals: [0, 1, 2, 3, 4].map(petal).join(''),
        buds: oval(headX, headY, 6 * crownScale, 6 * crownScale),
      };
    }
    case 'antennae': {
      const tip = (side: number) =>
        towards(x + 12 * side, top, 0.65 * crownAngle * side, 28 * crownScale);
      return {
        ...none,
        stalks: bothSides(
          (side) =>
            `M${x + 12 * side} ${top + 8}Q${x + 12 * side} ${top - 16} ${tip(side).join(' ')}`,
        ),
        buds: bothSides((side) => oval(...tip(side), 7, 7)),
      };
    }
    case 'ears': {
      const ear = (side: number, scale: number) =>
        leaf(
          x + 15 * side,
          top + 14,
          (8 + 0.06 * crownAngle ** 1.5) * side,
          scale * (0.6 + crownScale),
        );
      return {
        ...none,
        ears: bothSides((side) => ear(side, 0.95)),
        petals: bothSides((side) => ear(side, 0.6)),
      };
    }
  }
}

function face(pose: Pose, blink: number) {
  'worklet';
  const x = CENTRE + pose.lean / 2;
  const y = GROUND - 0.52 * pose.height;
  const open = pose.eyesOpen * (1 - 0.9 * blink);
  const glint = 2.2 * pose.eyesOpen * (1 - blink) * (1 - pose.lids);
  const { mouthHalfWidth: half, mouthCurve, mouthOpen, browLift, browTilt } = pose;
  const mouthY = y + 16 - 3 * mouthOpen;
  const jaw = (2 * mouthCurve) / 3 + 15 * mouthOpen;
  return {
    cheeks: bothSides((side) => oval(x + 35 * side, y + 14, 8, 5)),
    eyes: bothSides((side) => oval(x + 21 * side, y, 6, 7.5 * open, 7.5 * open * (1 - pose.lids))),
    glints: bothSides((side) => oval(x + 21 * side + 2, y - 3, glint, glint)),
    closedEyes: bothSides((side) => `M${x + 21 * side - 7} ${y + 1}q7 ${pose.closedEyeCurve} 14 0`),
    brows: bothSides(
      (side) =>
        `M${x + 14 * side} ${y - browLift - browTilt}L${x + 28 * side} ${y - browLift + browTilt}`,
    ),
    mouth: `M${x - half} ${mouthY}q${half} ${mouthCurve} ${2 * half} 0c${((mouthOpen - 1) * 2 * half) / 3} ${jaw} ${((-2 - mouthOpen) * 2 * half) / 3} ${jaw} ${-2 * half} 0z`,
    tongue: oval(x, mouthY + 8.5, 5.5 * mouthOpen, 3 * mouthOpen),
  };
}

function body({ halfWidth, height, lean, armAngle }: Pose) {
  'worklet';
  const at = (across: number, up: number, shift = 0) =>
    `${CENTRE + across * halfWidth + shift} ${GROUND - up * height}`;
  const shoulderY = GROUND - 0.34 * height - 4;
  return {
    shadow: oval(CENTRE, GROUND + 4, 0.92 * halfWidth, 6),
    arms: bothSides((side) => {
      const shoulderX = CENTRE + (halfWidth - 6) * side;
      return `M${shoulderX} ${shoulderY}L${towards(shoulderX, shoulderY, (180 - armAngle) * side, 22).join(' ')}`;
    }),
    body:
      `M${at(0, 0)}C${at(-0.7, 0)} ${at(-1, 0.1)} ${at(-1, 0.34)}C${at(-1, 0.7)} ${at(-0.56, 1, lean)} ${at(0, 1, lean)}` +
      `C${at(0.56, 1, lean)} ${at(1, 0.7)} ${at(1, 0.34)}C${at(1, 0.1)} ${at(0.7, 0)} ${at(0, 0)}z` +
      bothSides((side) => oval(CENTRE + 24 * side, GROUND, 14, 7)),
    belly: oval(CENTRE, GROUND - 0.15 * height, 0.55 * halfWidth, 0.11 * height),
  };
}

/** The SVG path of each part. `blink` runs from 0, open, to 1, shut. */
export function outline(pose: Pose, look: CompanionLook, blink: number) {
  'worklet';
  return { ...body(pose), ...crown(pose, look), ...face(pose, blink) };
}

export type Outline = ReturnType<typeof outline>;

export const motion = {
  fastMs: 150,
  enterMs: 280,
  exitMs: 200,
  crossFadeMs: 900,
} as const;

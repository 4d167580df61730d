export const motion = {
  fastMs: 150,
  enterMs: 280,
  exitMs: 200,
  crossFadeMs: 700,
} as const;

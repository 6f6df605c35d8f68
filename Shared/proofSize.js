/** An A4 page at 300 dots an inch. */
const KEPT_PIXELS = 9_000_000;

/** The width at which a proof is kept. It goes by area, so that a long screenshot stays legible. */
export const proofWidth = ({ width, height }) =>
  Math.max(1, Math.floor(width * Math.min(1, Math.sqrt(KEPT_PIXELS / (width * height)))));

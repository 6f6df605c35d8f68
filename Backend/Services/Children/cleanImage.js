import sharp from 'sharp';
import { Refusal } from '#shared/errors.js';
import { PROOF_MAX_PIXELS, PROOF_MAX_SIDE } from '#shared/limits.js';
import { imageKind, proofWidth } from '#shared/proofImage.js';

// Its cache would keep people's documents in memory, and no image is read twice.
sharp.cache(false);

function refuseAsDamaged() {
  throw new Refusal('damaged_image');
}

/** An upload as an upright sRGB JPEG on white, with none of its metadata. */
export async function cleanImage(bytes) {
  // Checked first, so that none of sharp's other decoders (SVG, TIFF, HEIF) ever sees an upload.
  if (!imageKind(bytes)) throw new Refusal('unsupported_image');

  // Some phones write JPEGs that draw warnings, so only missing data is a failure.
  const image = sharp(bytes, { failOn: 'truncated', limitInputPixels: false });
  const { width, height } = (await image.metadata().catch(refuseAsDamaged)).autoOrient;
  if (width * height > PROOF_MAX_PIXELS || Math.max(width, height) > PROOF_MAX_SIDE) {
    throw new Refusal('too_many_pixels');
  }
  return image
    .autoOrient()
    .resize({ width: proofWidth({ width, height }) })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(refuseAsDamaged);
}

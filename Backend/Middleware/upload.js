import multer from 'multer';
import { Refusal } from '#shared/errors.js';
import { PROOF_MAX_BYTES } from '#shared/limits.js';

const ROOM_FOR_HEADERS = 64 * 1024;
const ROOM_FOR_DETAILS = 16 * 1024;

const readForm = multer({
  storage: multer.memoryStorage(),
  // No nesting: multer would walk the array that a field named a[4294967294] makes, for minutes.
  limits: {
    fileSize: PROOF_MAX_BYTES,
    files: 1,
    fields: 8,
    fieldSize: ROOM_FOR_DETAILS,
    fieldNestingDepth: 0,
  },
}).any();

const badFile = (problem) => new Refusal('invalid_input', { fields: { proof: problem } });

/** One chunk in each turn of the event loop. On a fast link Node would read 2 MB, while chat waits. */
function readInTurns(request) {
  request.on('data', () => {
    request.pause();
    setImmediate(() => request.resume());
  });
}

/**
 * Reads a form's one file into `request.file`, whatever its field, name and stated type, and the
 * JSON of its `details` field into `request.body`.
 */
export function readProofUpload(request, response, next) {
  if (Number(request.headers['content-length']) > PROOF_MAX_BYTES + ROOM_FOR_HEADERS) {
    throw new Refusal('too_large');
  }
  readForm(request, response, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') return next(new Refusal('too_large'));
    if (error) return next(badFile('invalid'));
    request.file = request.files?.[0];
    if (!request.file) return next(badFile('required'));
    try {
      request.body = JSON.parse(request.body.details ?? '{}');
    } catch {
      return next(new Refusal('invalid_input', { fields: { details: 'invalid' } }));
    }
    next();
  });
  readInTurns(request);
}

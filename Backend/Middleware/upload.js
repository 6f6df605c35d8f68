import { mkdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { finished } from 'node:stream';
import multer from 'multer';
import { Refusal } from '#shared/errors.js';
import { PROOF_MAX_BYTES } from '#shared/limits.js';
import { uploadsFolder } from '../Embedded/dataFolder.js';
import { yieldToChat } from '../utils/work/yieldToChat.js';

const ROOM_FOR_HEADERS = 64 * 1024;
const ROOM_FOR_DETAILS = 16 * 1024;

// No nesting: multer would walk the array that a field named a[4294967294] makes, for minutes.
const LIMITS = {
  fileSize: PROOF_MAX_BYTES,
  files: 1,
  fields: 8,
  fieldSize: ROOM_FOR_DETAILS,
  fieldNestingDepth: 0,
};

const badFile = (problem) => new Refusal('invalid_input', { fields: { proof: problem } });

function explain(error) {
  if (error.code === 'LIMIT_FILE_SIZE') return new Refusal('too_large');
  // A failed system call is the disk's fault, and not the form's.
  return error.syscall ? error : badFile('invalid');
}

function readInTurns(request) {
  request.on('data', () => {
    request.pause();
    yieldToChat(() => request.resume());
  });
}

/**
 * Gives middleware that reads a form's one file into `request.file`, whatever its field, name and
 * stated type, and the JSON of its `details` field into `request.body`. The file stays on disk
 * until the answer: in memory, a few would have the garbage collector stop everyone's chat.
 */
export function proofUploadReader({ config, log }) {
  const dest = uploadsFolder(config.dataDir);
  mkdirSync(dest, { recursive: true, mode: 0o700 });
  const readForm = multer({ dest, limits: LIMITS }).any();
  const remove = ({ path }) => rm(path, { force: true }).catch(({ stack }) => log.error(stack));

  return (request, response, next) => {
    if (Number(request.headers['content-length']) > PROOF_MAX_BYTES + ROOM_FOR_HEADERS) {
      throw new Refusal('too_large');
    }
    readForm(request, response, (error) => {
      if (error) return next(explain(error));
      request.file = request.files?.[0];
      if (!request.file) return next(badFile('required'));
      finished(response, () => remove(request.file));
      try {
        request.body = JSON.parse(request.body.details ?? '{}');
      } catch {
        return next(new Refusal('invalid_input', { fields: { details: 'invalid' } }));
      }
      next();
    });
    readInTurns(request);
  };
}

import sharp from 'sharp';
import { schoolYear } from '#shared/time.js';
import { succeeds } from './clients.js';
import { createPerson } from './people.js';

export const ALL_TICKED = { schoolName: true, issueDate: true, grade: true };

/** A portrait page, as a sharp image, with a black square in its top left corner only. */
export async function samplePage({ width = 300, height = 400, background = 'white' } = {}) {
  const side = Math.floor(width / 4);
  const square = { create: { width: side, height: side, channels: 3, background: 'black' } };
  const page = sharp({ create: { width, height, channels: 4, background } });
  return sharp(
    await page
      .composite([{ input: square, gravity: 'northwest' }])
      .png()
      .toBuffer(),
  );
}

export const sampleJpeg = async (options) => (await samplePage(options)).jpeg().toBuffer();

/** The body of an upload. `details` are the child's. */
export function proofForm(bytes, { name = 'proof.jpg', type = 'image/jpeg', details } = {}) {
  const form = new FormData();
  if (details) form.append('details', JSON.stringify(details));
  form.append('proof', new Blob([bytes], { type }), name);
  return form;
}

/** The answer to `POST /children/:id/proof`. */
export const sendProof = (parent, childId, bytes, options) =>
  parent.post(`/children/${childId}/proof`, proofForm(bytes, options));

export const childDetails = (server, changes) => ({
  schoolId: 'tokyo-kaisei',
  grade: 1,
  entryYear: schoolYear(server.clock.now()),
  ...changes,
});

/** A sharer with a saved profile and no child. */
export async function newSharer(server, { nickname = 'New sharer', roles = ['sharer'] } = {}) {
  const sharer = await createPerson(server, { nickname, roles });
  await succeeds(
    sharer.put('/profile', { tags: ['interview'], pricePer30: 3000, availability: [] }),
  );
  return sharer;
}

/** `{ sharer, child }`, with the child in the verification queue. Other options are the child's details. */
export async function childAwaitingVerification(server, { sharer, ...details } = {}) {
  sharer ??= await newSharer(server);
  const { id } = await succeeds(sharer.post('/children', childDetails(server, details)));
  return { sharer, child: await succeeds(sendProof(sharer, id, await sampleJpeg())) };
}

/** The answer to the operator's decision about the child as it was shown. */
export const decide = (operator, { id, revision }, decision, body) =>
  operator.post(`/operator/children/${id}/${decision}`, { revision, checks: ALL_TICKED, ...body });

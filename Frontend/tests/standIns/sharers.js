import { Refusal } from '@advice/shared/errors.js';
import { parseInput } from '@advice/shared/fields.js';
import { PROOF_MAX_BYTES } from '@advice/shared/limits.js';
import { imageKind, SIGNATURE_BYTES } from '@advice/shared/proofImage.js';
import { isUnderWay } from '@advice/shared/requestLifecycle.js';
import { searchQuery } from '@advice/shared/schemas/search.js';
import { newChildSchema } from '@advice/shared/schemas/sharers.js';
import { schoolYear, toIso } from '@advice/shared/time.js';

const EVENINGS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  start: '20:00',
  end: '22:00',
}));

export function createSharers(world) {
  const { users, profiles, children, requests, newId, now } = world;

  function register(user, input) {
    const { clientId: _clientId, ...details } = parseInput(newChildSchema, input);
    children.push({
      ...details,
      id: newId(),
      sharerId: user.id,
      proofImageRef: null,
      verification: 'pending',
      rejectReason: null,
      proofRequest: null,
      submittedAt: null,
      reviewedAt: null,
      archived: false,
      revision: 0,
    });
    return children.at(-1);
  }

  /** A signed-in sharer with an approved child, `childId`. */
  function add({ nickname = 'Sample sharer' } = {}) {
    const user = world.accounts.add({ nickname, roles: ['sharer'] });
    const profile = { intro: '', tags: ['interview'], pricePer30: 3000, availability: EVENINGS };
    profiles.push({ userId: user.id, ...profile });
    const details = { schoolId: 'tokyo-kaisei', grade: 2, entryYear: schoolYear(now()) - 1 };
    const child = Object.assign(register(user, details), { verification: 'approved' });
    return { ...user, childId: child.id };
  }

  async function takeProof(user, childId, form) {
    const file = form.get('proof');
    if (file.size > PROOF_MAX_BYTES) throw new Refusal('too_large');
    const child = children.find(({ id, sharerId }) => id === childId && sharerId === user.id);
    if (!child) throw new Refusal('not_found');
    const head = new Uint8Array(await file.slice(0, SIGNATURE_BYTES).arrayBuffer());
    if (!imageKind(head)) throw new Refusal('unsupported_image');
    return Object.assign(child, {
      proofImageRef: newId(),
      verification: 'pending',
      submittedAt: toIso(now()),
      revision: child.revision + 1,
    });
  }

  /** The children that askers can ask about, each with its parent's profile. */
  const listings = () =>
    children
      .filter(({ verification }) => verification === 'approved')
      .map((child) => ({ child, profile: profiles.find((one) => one.userId === child.sharerId) }));

  function listed(isWanted) {
    const listing = listings().find(({ child }) => isWanted(child));
    if (!listing) throw new Refusal('sharer_unavailable');
    return listing;
  }

  /** Nobody here has been rated, and ranking and its reasons are left to the real server. */
  function card({ child, profile: { userId, tags, pricePer30 } }) {
    const { id, schoolId, grade, entryYear, cramSchool } = child;
    return {
      id: userId,
      nickname: users.find((one) => one.id === userId).nickname,
      tags,
      pricePer30,
      ratingAvg: null,
      ratingCount: 0,
      callCount: 0,
      child: { id, schoolId, grade, entryYear, cramSchool, verified: true },
      reasons: [],
    };
  }

  /** By school alone. */
  function search(query) {
    const { schoolIds } = parseInput(searchQuery, query);
    const items = listings()
      .filter(({ child }) => schoolIds.length === 0 || schoolIds.includes(child.schoolId))
      .map((listing) => ({ ...card(listing), coversAll: true }));
    return { items, nextCursor: null, total: items.length, anyTopic: items.length };
  }

  function detail(user, sharerId) {
    const listing = listed((child) => child.sharerId === sharerId);
    const isTheirs = (one) => one.askerId === user.id && one.sharerId === sharerId;
    return {
      ...card(listing),
      intro: listing.profile.intro,
      starCounts: [0, 0, 0, 0, 0],
      freeTimes: world.arranging.freeTimes({ askerId: user.id, sharerId }).free,
      listed: true,
      requestId: requests.find((one) => isTheirs(one) && isUnderWay(one, now()))?.id ?? null,
    };
  }

  return { add, register, takeProof, listed, search, detail };
}

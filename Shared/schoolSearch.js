/* global setTimeout -- Node, browsers and React Native all have it. */
import { SCHOOLS } from './schools.js';
import { addToIndex } from './schoolSearch/nameIndex.js';
import { buildPlaces, placeAmongWords, placeAtEdge } from './schoolSearch/places.js';
import { PLAUSIBLE, scoreSchools, SURE } from './schoolSearch/ranking.js';
import { wordsOf } from './schoolSearch/spelling.js';

/** Well above the longest name spelled out in romaji. Anything longer finds nothing. */
export const MAX_SCHOOL_QUERY = 120;

const OFFICIAL_NAME_BONUS = 100;
const RENOWN_BONUS = 15;
const IN_PREFECTURE = 200;
const SWAPPED_WORDS_COST = 120;
// What it costs to read part of the query as a place, or to overrule the place that was given.
const PLACE_COST = { word: 20, edge: 70, ignored: 450 };
const SCHOOLS_PER_SLICE = 20;

const index = new Map();
const entries = [];
let places;

function indexMore(count) {
  places ??= buildPlaces();
  for (const school of SCHOOLS.slice(entries.length, entries.length + count)) {
    entries.push(addToIndex(index, school, entries.length));
  }
}

/**
 * Builds the index in short slices, so that taps are answered meanwhile. Call it when the app is
 * idle. There is no need to wait for it: a search finishes whatever is left.
 */
export async function prepareSchoolSearch() {
  while (entries.length < SCHOOLS.length) {
    indexMore(SCHOOLS_PER_SLICE);
    await new Promise((resolve) => setTimeout(resolve));
  }
}

function scoreQuery(words) {
  const { scores, best } = scoreSchools(index, words);
  const merge = (others, cost) => {
    for (const [entry, score] of others) {
      if (score - cost > (scores.get(entry) ?? 0)) scores.set(entry, score - cost);
    }
  };

  if (best < SURE && words.length === 2) {
    merge(scoreSchools(index, [words[1], words[0]]).scores, SWAPPED_WORDS_COST);
  }

  const spaced = placeAmongWords(places, words);
  const place = spaced ?? (best < SURE ? placeAtEdge(places, words) : null);
  if (!place) return scores;

  if (place.words.length === 0) {
    const local = entries.filter(({ school }) => school.prefecture === place.prefecture);
    merge(
      local.map((entry) => [entry, IN_PREFECTURE]),
      0,
    );
    return scores;
  }
  const local = scoreSchools(index, place.words, place.prefecture);
  merge(local.scores, spaced ? PLACE_COST.word : PLACE_COST.edge);
  if (best < SURE && local.best < PLAUSIBLE) {
    merge(scoreSchools(index, place.words).scores, PLACE_COST.ignored);
  }
  return scores;
}

/** The schools that a parent may mean by `query`, best first. */
export function searchSchools(query, limit = 10) {
  if (typeof query !== 'string' || query.length > MAX_SCHOOL_QUERY) return [];
  const words = wordsOf(query);
  if (words.length === 0) return [];
  indexMore(SCHOOLS.length);

  const exact = query.trim();
  return [...scoreQuery(words)]
    .map(([{ school, order }, score]) => ({
      school,
      order,
      score:
        score +
        RENOWN_BONUS * (school.renown ?? 0) +
        (school.name === exact ? OFFICIAL_NAME_BONUS : 0),
    }))
    .sort((a, b) => b.score - a.score || a.order - b.order)
    .slice(0, Math.max(0, limit))
    .map(({ school }) => school);
}

import { z } from 'zod';
import {
  pageLimit,
  pageQuery,
  publicText,
  recordId,
  schoolId,
  setOf,
  text,
  topicList,
  wholeNumber,
} from '../fields.js';
import { LENGTH, MAX_SEARCH_SCHOOLS } from '../limits.js';
import { ORDERS } from '../matching.js';

/** A list in a query: "a,b", or the parameter repeated. */
const commaList = (list) =>
  z.preprocess(
    (value) =>
      String(value ?? '')
        .split(/[\s,]+/)
        .filter(Boolean),
    list,
  );

export const searchQuery = pageQuery.extend({
  schoolIds: commaList(setOf(schoolId, MAX_SEARCH_SCHOOLS)),
  topics: commaList(topicList),
  cramSchool: text(LENGTH.cramSchool),
  order: z.enum(ORDERS).default('recommended'),
});

/** The question becomes a first message, and may still be too short for one. */
export const questionSchema = z.object({
  question: text({ ...LENGTH.firstMessage, min: 0 }),
  topics: topicList,
  cramSchool: text(LENGTH.cramSchool),
});

export const sharerQuery = z.object({ childId: recordId.optional() });

export const verificationListQuery = z.object({
  cursor: wholeNumber().optional(),
  limit: pageLimit(),
});

export const reviewSchema = z.object({
  stars: wholeNumber(z.int().min(1).max(5)),
  comment: publicText(LENGTH.reviewComment),
});

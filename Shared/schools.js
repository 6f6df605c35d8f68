import schools from './schools.json' with { type: 'json' };

/** Japan's private junior high schools. Ids are stored on children and never change. */
export const SCHOOLS = schools;

/** How an official name ends: 中学校, 中等部, 高等学校附属中学校 and the like. */
export const SCHOOL_ENDING =
  /\s*((高等学校|高校)([附付]属|併設)?)?(中等教育学校|中学校|中等部|中学部|中等科|中学)$/;

const LEGAL_PREFIX = /^(学校法人\S+\s|.+大学系属)/;

let byId;

export function schoolById(id) {
  byId ??= new Map(SCHOOLS.map((school) => [school.id, school]));
  return byId.get(id);
}

/** The name as it fits on a chip: 開成, 早稲田実業学校. */
export function shortSchoolName(school) {
  return school.name.replace(SCHOOL_ENDING, '').replace(LEGAL_PREFIX, '');
}

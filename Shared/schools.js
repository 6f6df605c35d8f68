import schools from './schools.json' with { type: 'json' };

/** Japan's private junior high schools. Ids are stored on children and never change. */
export const SCHOOLS = schools;

// How an official name ends: 中学校, 中等部, 高等学校附属中学校 and the like.
const ENDING = /(高等学校([附付]属)?)?(中等教育学校|中学校|中等学?部|中学部|中等科|\(中等部\))$/;

// 早稲田大学系属…, 私立…, and a corporation that repeats the school's own name.
const LEGAL_PREFIX = /^(.+大学系属|私立|学校法人(.+)(?=\2))/;

let byId;

export function schoolById(id) {
  byId ??= new Map(SCHOOLS.map((school) => [school.id, school]));
  return byId.get(id);
}

/** The name as it fits on a chip: 開成, 早稲田実業学校. */
export function shortSchoolName(school) {
  return school.name.normalize('NFKC').replace(ENDING, '').replace(LEGAL_PREFIX, '');
}

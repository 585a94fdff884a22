/** What each sign is worth inside a finding, from 0 to 1. Findings are then weighed by fitted-weights.json. */
export const WEIGHTS = {
  // An occupation held against the one asked for.
  broaderRole: 0.6,
  nearRole: 0.5,
  siblingRole: 0.3,
  describedRole: 0.5,
  confirmedRole: 0.8,
  tradeOwner: 0.8,

  titleMeaning: 0.8,
  otherTitleMeaning: 0.5,
  outsideTrade: 0.45,
  titleMeaningFrom: 0.25,
  titleMeaningTo: 0.85,
  dutyMeaning: 0.5,
  exactTitle: 0.1,
  openRole: 0.75,
  // What one step of seniority costs.
  levelStep: 0.18,
  seniorityStep: 0.07,
  // A topic held against a passage.
  words: 0.7,
  namedSector: 0.8,
  sharedSector: 0.45,
  sharedWork: 0.4,
  sharedSubject: 0.7,
  meaning: 0.7,
  meaningFrom: 0.15,
  meaningTo: 0.6,
  pastPassage: 0.9,
  companyPassage: 0.9,
  clientsPassage: 0.9,
  namePassage: 0.6,
  titlePassage: 0.85,
  dutiesPassage: 1,
  // An employer held against the industry asked for.
  broaderSector: 0.55,
  nearSector: 0.45,
  siblingSector: 0.1,
  sectorText: 0.8,
  unknownSector: 0.45,
  pastEmployer: 0.5,
};

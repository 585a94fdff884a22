/** The engine's tunable numbers, fitted on the training sets that docs/matching.md names. */
export const WEIGHTS = {
  // An occupation held against the one asked for.
  broaderRole: 0.5,
  nearRole: 0.55,
  siblingRole: 0.3,
  describedRole: 0.5,
  confirmedRole: 0.8,
  tradeOwner: 0.8,
  pastRole: 0.6,
  titleMeaning: 0.8,
  titleMeaningFrom: 0.35,
  titleMeaningTo: 0.85,
  dutyMeaning: 0.5,
  exactTitle: 0.1,
  openRole: 0.75,
  // What one step of seniority costs.
  levelStep: 0.18,
  seniorityStep: 0.07,
  // A topic held against a passage.
  words: 0.9,
  namedSector: 0.8,
  sharedSector: 0.45,
  sharedWork: 0.4,
  sharedSubject: 0.7,
  meaning: 0.85,
  meaningFrom: 0.2,
  meaningTo: 0.6,
  pastPassage: 0.8,
  companyPassage: 0.9,
  // An employer held against the industry asked for.
  broaderSector: 0.45,
  nearSector: 0.45,
  siblingSector: 0.2,
  sectorText: 0.8,
  unknownSector: 0.35,
  pastEmployer: 0.5,
};

import { createHash } from "node:crypto";
import { mergeCriteria } from "./goal/chips";
import { readGoal } from "./goal/drafts";
import { titleFor } from "./goal/title";
import { knowledgeTexts } from "./knowledge/files";
import { languageModelParser, languageModelScorer } from "./language-model";
import type { LanguageModelSettings } from "./language-model/chat";
import { readProfiles, traitsWithoutVectors } from "./reading/profile";
import { createScorer } from "./scorer";
import { startSentenceModel } from "./sentence-model";
import { downloadModel, MODEL_NAME } from "./sentence-model/download";
import type { SentenceModel } from "./sentence-model/vectors";
import type { GoalParser, Matching } from "./types";

/** Raise this when a change to the code under reading/ makes stored traits wrong. Knowledge files count by themselves. */
const READER_REVISION = 1;

interface MatchingOptions {
  /** A folder with the sentence model's files, in place of the download. */
  modelDir?: string;
  sentenceModel?: boolean;
  languageModel?: LanguageModelSettings;
  log: (message: string) => void;
}

async function tryModel({ modelDir, sentenceModel = true, log }: MatchingOptions): Promise<SentenceModel | undefined> {
  if (!sentenceModel) return undefined;
  try {
    return await startSentenceModel(modelDir ?? (await downloadModel(log)));
  } catch (error) {
    log(`The sentence model could not be loaded, so matching uses its written knowledge alone: ${error}`);
  }
}

const parser: GoalParser = {
  async parse(description) {
    const criteria = mergeCriteria(readGoal(description));
    return { title: titleFor(description, criteria), criteria };
  },
};

export async function loadMatching(options: MatchingOptions): Promise<Matching> {
  const model = await tryModel(options);
  const { languageModel, modelDir } = options;
  const scorer = createScorer(model);
  const inputs = [READER_REVISION, model && (modelDir ?? MODEL_NAME), ...knowledgeTexts()];
  return {
    reader: {
      version: createHash("sha256").update(inputs.join()).digest("hex").slice(0, 12),
      read: (profiles) => readProfiles(profiles, model),
      skim: model && traitsWithoutVectors,
    },
    parser: languageModel ? languageModelParser(languageModel) : parser,
    scorer: languageModel ? languageModelScorer(languageModel, scorer) : scorer,
    sentenceModel: model ? "loaded" : "absent",
    close: async () => model?.close(),
  };
}

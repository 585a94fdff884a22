// Runs in a process of its own, because inference holds the event loop. Takes lists of texts; answers with vectors.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { Tokenizer } from "@huggingface/tokenizers";
import ort from "onnxruntime-node";
import { MODEL_FILES } from "./download";
import { quantize, VECTOR_SIZE } from "./vectors";

const MAX_WORD_PIECES = 96;

const read = (file: string) => readFileSync(join(process.argv[2] ?? "", file));
const readJson = (file: string) => JSON.parse(read(file).toString());
const tokenizer = new Tokenizer(readJson(MODEL_FILES.tokenizer), readJson(MODEL_FILES.tokenizerConfig));
// One thread leaves a two-core server a core to answer requests with.
const session = await ort.InferenceSession.create(read(MODEL_FILES.weights), { intraOpNumThreads: 1 });

/** One text a run: the quantised model scales by the whole batch, so a vector would otherwise depend on its neighbours. */
async function embed(text: string): Promise<Int8Array> {
  const ids: number[] = tokenizer.encode(text).ids.slice(0, MAX_WORD_PIECES);
  const tensor = (values: number[]) => new ort.Tensor("int64", BigInt64Array.from(values, BigInt), [1, ids.length]);
  const output = await session.run({
    input_ids: tensor(ids),
    attention_mask: tensor(ids.map(() => 1)),
    token_type_ids: tensor(ids.map(() => 0)),
  });
  const pieces = output.last_hidden_state?.data as Float32Array;
  const sum = new Float32Array(VECTOR_SIZE);
  for (let at = 0; at < pieces.length; at++) (sum[at % VECTOR_SIZE] as number) += pieces[at] as number;
  return quantize(sum);
}

process.on("message", async (texts: string[]) => {
  const vectors: Int8Array[] = [];
  for (const text of texts) vectors.push(await embed(text));
  process.send?.(vectors);
});
// The server stops this process when it has finished its own work, also after a Ctrl-C that reaches both.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
process.on("disconnect", () => process.exit());
process.send?.([]);

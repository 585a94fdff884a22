import { type KyselyPlugin, OperationNodeTransformer, type PrimitiveValueListNode, type ValueNode } from "kysely";

const clean = (value: unknown) => (typeof value === "string" ? value.replaceAll("\0", "") : value);

class NulRemover extends OperationNodeTransformer {
  protected override transformValue(node: ValueNode): ValueNode {
    return { ...node, value: clean(node.value) };
  }

  protected override transformPrimitiveValueList(node: PrimitiveValueListNode): PrimitiveValueListNode {
    return { ...node, values: node.values.map(clean) };
  }
}

const remover = new NulRemover();

/** PostgreSQL's text cannot hold U+0000, and one in a contact's name must not fail a whole import. */
export const withoutNul: KyselyPlugin = {
  transformQuery: ({ node, queryId }) => remover.transformNode(node, queryId),
  transformResult: async ({ result }) => result,
};

/** Lists the nodes of an iOS tree (children in `props`) or an Android tree (children beside them). */
export const listNodes = (node) => {
  if (Array.isArray(node)) return node.flatMap(listNodes);
  return node ? [node, ...listNodes(node.children ?? node.props.children)] : [];
};

export const listTexts = (tree) => listNodes(tree).flatMap(({ props }) => props.text ?? []);

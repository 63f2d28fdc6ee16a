import { listNativeSourcePaths, parseNativeSource } from './nativeSources';

/** The parser marks unexpected text as ERROR, and inserts an empty leaf for a missing token. */
const listSyntaxErrors = (node) => {
  const isMissingToken = node.isLeaf() && !node.isNamed() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) {
    return [`line ${node.range().start.line + 1}: ${node.kind()} ${node.text().slice(0, 80)}`];
  }
  return node.children().flatMap(listSyntaxErrors);
};

test.each(listNativeSourcePaths())('%s has no syntax error', (path) => {
  expect(listSyntaxErrors(parseNativeSource(path))).toEqual([]);
});

test.each([
  ['Invalid.swift', 'func run() { print("a" }'],
  ['Invalid.kt', 'fun run() { println("a" }'],
])('the check reports the missing parenthesis in %s', (path, text) => {
  expect(listSyntaxErrors(parseNativeSource(path, text))).not.toEqual([]);
});

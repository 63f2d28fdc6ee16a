import type { SkipGroup, SkipReason } from '../../types/imports';

const MAX_EXAMPLE_COUNT = 5;
const MAX_EXAMPLE_LENGTH = 40;

/** Counts skipped items by reason. Its size does not depend on the size of the file. */
export const createSkipList = (initialGroups: SkipGroup[] = []) => {
  const groups = new Map(
    initialGroups.map((group) => [group.reason, { ...group, examples: [...group.examples] }]),
  );

  const add = (reason: SkipReason, text: string, lineNumber?: number): void => {
    const group = groups.get(reason) ?? { reason, count: 0, examples: [], hasMoreExamples: false };
    groups.set(reason, group);
    group.count++;
    const value = text.length > MAX_EXAMPLE_LENGTH ? `${text.slice(0, MAX_EXAMPLE_LENGTH)}…` : text;
    if (group.examples.some((example) => example.value === value)) return;
    if (group.examples.length < MAX_EXAMPLE_COUNT) group.examples.push({ value, lineNumber });
    else group.hasMoreExamples = true;
  };

  return { add, listGroups: (): SkipGroup[] => [...groups.values()] };
};

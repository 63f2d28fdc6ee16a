/** Reads a number typed with a decimal point or a decimal comma. Returns null for any other text. */
export const parseDecimal = (text: string): number | null => {
  const trimmedText = text.trim();
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
};

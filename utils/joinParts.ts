/** Joins the parts that are not empty with a middle dot: "1000 mg · Every 12 weeks". */
export const joinParts = (parts: readonly (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

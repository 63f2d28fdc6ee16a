export const CARE_SCHEMA = ``;

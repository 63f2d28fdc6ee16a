export const SOURCES_SCHEMA = ``;

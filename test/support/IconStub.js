/** Replaces each Lucide icon in UI tests. Icons are decorative, and their SVG trees dominate rendering time. */
const IconStub = () => null;

module.exports = IconStub;

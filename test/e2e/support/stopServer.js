module.exports = async () => globalThis.stopPreviewServer();

/** iOS keeps a call alive by its `audio` background mode, and a browser by itself. */
export const keepCallAlive = () => () => {};

// A browser plays through the device's own output, and has no earpiece to switch from.

export const canChooseSpeaker = false;
export const askForHeadsets = async () => {};
export const routeCallAudio = () => () => {};
export const routeToSpeaker = () => {};

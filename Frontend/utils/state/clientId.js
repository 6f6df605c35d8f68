const randomPart = () => Math.random().toString(36).slice(2);

/**
 * An id by which the server knows a repeat. It is no secret, and need only differ from its sender's
 * other ids. `crypto.randomUUID` is missing from a page served over plain HTTP.
 */
export const newClientId = () => `${Date.now().toString(36)}-${randomPart()}${randomPart()}`;

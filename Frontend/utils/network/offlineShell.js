/** A phone app carries its own code. The web twin has to keep the page's. */
export function keepShell() {}

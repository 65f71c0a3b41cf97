/**
 * Rises with every change to the bundled exercises or skills, so that installed apps take it up.
 * It stands apart from the content so that an ordinary launch need not load any.
 */
export const CATALOGUE_VERSION = 1;

/** Makes an id that is unique on this phone, from ASCII letters and digits. */
export type NewId = () => string;

/** A picture that cannot be used. The message is written for the diner. */
export class PictureError extends Error {}

export const UNREADABLE_PICTURE = 'That file could not be opened as a picture. Choose a photo or a screenshot.';

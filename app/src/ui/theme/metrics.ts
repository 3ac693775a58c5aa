export const space = { xs: 4, sm: 8, gap: 10, md: 12, lg: 16, xl: 24 };
export const radius = { field: 14, card: 22, pill: 999 };

export const MIN_TOUCH = 44;

/** On a tablet, content keeps to a column of this width. */
export const MAX_CONTENT_WIDTH = 640;

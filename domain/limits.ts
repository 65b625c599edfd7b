/** The app splits its queries into batches of this size, and the server refuses larger ones. */
export const MAX_CALLS_PER_BATCH = 20;

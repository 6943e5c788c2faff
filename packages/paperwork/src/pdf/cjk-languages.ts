/** The languages whose fonts are too large for the web app to download in advance. */
export const CJK_LANGUAGES = ['zh', 'ja', 'ko'] as const;

export type CjkLanguage = (typeof CJK_LANGUAGES)[number];

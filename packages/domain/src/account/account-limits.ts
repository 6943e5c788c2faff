export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 500;
export const MAX_EMAIL_LENGTH = 254;

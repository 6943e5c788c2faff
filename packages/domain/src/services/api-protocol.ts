/** Every API response has this header. A captive portal's or a proxy's response does not. */
export const API_VERSION_HEADER = 'craftsman-api-version';
export const API_VERSION = '1';

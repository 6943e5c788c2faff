// Supported browsers need no polyfill.
export {};

export { default as catalog } from '../../locales/sr-Latn.json' with { type: 'json' };
export { default as formatData } from '../../formats/sr-Latn.json' with { type: 'json' };

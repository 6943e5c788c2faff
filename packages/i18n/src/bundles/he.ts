export { default as catalog } from '../../locales/he.json' with { type: 'json' };
export { default as formatData } from '../../formats/he.json' with { type: 'json' };

export { default as catalog } from '../../locales/lt.json' with { type: 'json' };
export { default as formatData } from '../../formats/lt.json' with { type: 'json' };

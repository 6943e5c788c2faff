export { default as catalog } from '../../locales/fi.json' with { type: 'json' };
export { default as formatData } from '../../formats/fi.json' with { type: 'json' };

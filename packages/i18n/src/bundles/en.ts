export { default as catalog } from '../../locales/en.json' with { type: 'json' };
export { default as formatData } from '../../formats/en.json' with { type: 'json' };

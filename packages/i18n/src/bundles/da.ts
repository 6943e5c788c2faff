export { default as catalog } from '../../locales/da.json' with { type: 'json' };
export { default as formatData } from '../../formats/da.json' with { type: 'json' };

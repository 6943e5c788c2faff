export { default as catalog } from '../../locales/pl.json' with { type: 'json' };
export { default as formatData } from '../../formats/pl.json' with { type: 'json' };

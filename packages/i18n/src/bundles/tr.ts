export { default as catalog } from '../../locales/tr.json' with { type: 'json' };
export { default as formatData } from '../../formats/tr.json' with { type: 'json' };

export { default as catalog } from '../../locales/ja.json' with { type: 'json' };
export { default as formatData } from '../../formats/ja.json' with { type: 'json' };

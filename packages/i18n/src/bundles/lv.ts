export { default as catalog } from '../../locales/lv.json' with { type: 'json' };
export { default as formatData } from '../../formats/lv.json' with { type: 'json' };

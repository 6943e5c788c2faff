export { default as catalog } from '../../locales/zh.json' with { type: 'json' };
export { default as formatData } from '../../formats/zh.json' with { type: 'json' };

export { default as catalog } from '../../locales/so.json' with { type: 'json' };
export { default as formatData } from '../../formats/so.json' with { type: 'json' };

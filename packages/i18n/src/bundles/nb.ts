export { default as catalog } from '../../locales/nb.json' with { type: 'json' };
export { default as formatData } from '../../formats/nb.json' with { type: 'json' };

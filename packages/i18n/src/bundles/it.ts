export { default as catalog } from '../../locales/it.json' with { type: 'json' };
export { default as formatData } from '../../formats/it.json' with { type: 'json' };

export { default as catalog } from '../../locales/ta.json' with { type: 'json' };
export { default as formatData } from '../../formats/ta.json' with { type: 'json' };

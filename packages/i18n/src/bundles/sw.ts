export { default as catalog } from '../../locales/sw.json' with { type: 'json' };
export { default as formatData } from '../../formats/sw.json' with { type: 'json' };

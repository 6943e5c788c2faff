export { default as catalog } from '../../locales/ro.json' with { type: 'json' };
export { default as formatData } from '../../formats/ro.json' with { type: 'json' };

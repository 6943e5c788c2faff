export { default as catalog } from '../../locales/ar.json' with { type: 'json' };
export { default as formatData } from '../../formats/ar.json' with { type: 'json' };

export { default as catalog } from '../../locales/mk.json' with { type: 'json' };
export { default as formatData } from '../../formats/mk.json' with { type: 'json' };

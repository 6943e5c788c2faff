export { default as catalog } from '../../locales/es.json' with { type: 'json' };
export { default as formatData } from '../../formats/es.json' with { type: 'json' };

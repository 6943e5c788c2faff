export { default as catalog } from '../../locales/nl.json' with { type: 'json' };
export { default as formatData } from '../../formats/nl.json' with { type: 'json' };

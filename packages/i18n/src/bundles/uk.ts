export { default as catalog } from '../../locales/uk.json' with { type: 'json' };
export { default as formatData } from '../../formats/uk.json' with { type: 'json' };

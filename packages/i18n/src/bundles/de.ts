export { default as catalog } from '../../locales/de.json' with { type: 'json' };
export { default as formatData } from '../../formats/de.json' with { type: 'json' };

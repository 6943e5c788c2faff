export { default as catalog } from '../../locales/de';
export { default as formatData } from '../../formats/de.json' with { type: 'json' };

export { default as catalog } from '../../locales/fr.json' with { type: 'json' };
export { default as formatData } from '../../formats/fr.json' with { type: 'json' };

export { default as catalog } from '../../locales/en';
export { default as formatData } from '../../formats/en.json' with { type: 'json' };

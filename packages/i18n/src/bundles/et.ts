export { default as catalog } from '../../locales/et.json' with { type: 'json' };
export { default as formatData } from '../../formats/et.json' with { type: 'json' };

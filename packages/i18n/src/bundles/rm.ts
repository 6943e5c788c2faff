export { default as catalog } from '../../locales/rm.json' with { type: 'json' };
export { default as formatData } from '../../formats/rm.json' with { type: 'json' };

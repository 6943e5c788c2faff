export { default as catalog } from '../../locales/hr.json' with { type: 'json' };
export { default as formatData } from '../../formats/hr.json' with { type: 'json' };

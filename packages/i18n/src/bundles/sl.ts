export { default as catalog } from '../../locales/sl.json' with { type: 'json' };
export { default as formatData } from '../../formats/sl.json' with { type: 'json' };

export { default as catalog } from '../../locales/ur.json' with { type: 'json' };
export { default as formatData } from '../../formats/ur.json' with { type: 'json' };

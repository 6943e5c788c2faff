export { default as catalog } from '../../locales/sv.json' with { type: 'json' };
export { default as formatData } from '../../formats/sv.json' with { type: 'json' };

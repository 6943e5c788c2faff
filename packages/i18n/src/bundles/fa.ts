export { default as catalog } from '../../locales/fa.json' with { type: 'json' };
export { default as formatData } from '../../formats/fa.json' with { type: 'json' };

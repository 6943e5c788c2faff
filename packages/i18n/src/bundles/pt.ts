export { default as catalog } from '../../locales/pt.json' with { type: 'json' };
export { default as formatData } from '../../formats/pt.json' with { type: 'json' };

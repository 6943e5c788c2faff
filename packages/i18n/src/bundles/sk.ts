export { default as catalog } from '../../locales/sk.json' with { type: 'json' };
export { default as formatData } from '../../formats/sk.json' with { type: 'json' };

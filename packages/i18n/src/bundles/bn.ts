export { default as catalog } from '../../locales/bn.json' with { type: 'json' };
export { default as formatData } from '../../formats/bn.json' with { type: 'json' };

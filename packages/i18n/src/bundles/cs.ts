export { default as catalog } from '../../locales/cs.json' with { type: 'json' };
export { default as formatData } from '../../formats/cs.json' with { type: 'json' };

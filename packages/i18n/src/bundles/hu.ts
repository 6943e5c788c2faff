export { default as catalog } from '../../locales/hu.json' with { type: 'json' };
export { default as formatData } from '../../formats/hu.json' with { type: 'json' };

export { default as catalog } from '../../locales/bg.json' with { type: 'json' };
export { default as formatData } from '../../formats/bg.json' with { type: 'json' };

export { default as catalog } from '../../locales/th.json' with { type: 'json' };
export { default as formatData } from '../../formats/th.json' with { type: 'json' };

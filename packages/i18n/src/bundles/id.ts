export { default as catalog } from '../../locales/id.json' with { type: 'json' };
export { default as formatData } from '../../formats/id.json' with { type: 'json' };

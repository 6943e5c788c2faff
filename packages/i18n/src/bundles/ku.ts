export { default as catalog } from '../../locales/ku.json' with { type: 'json' };
export { default as formatData } from '../../formats/ku.json' with { type: 'json' };

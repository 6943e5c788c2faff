export { default as catalog } from '../../locales/bs.json' with { type: 'json' };
export { default as formatData } from '../../formats/bs.json' with { type: 'json' };

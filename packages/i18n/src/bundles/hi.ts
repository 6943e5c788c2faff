export { default as catalog } from '../../locales/hi.json' with { type: 'json' };
export { default as formatData } from '../../formats/hi.json' with { type: 'json' };

export { default as catalog } from '../../locales/el.json' with { type: 'json' };
export { default as formatData } from '../../formats/el.json' with { type: 'json' };

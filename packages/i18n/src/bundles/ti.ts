export { default as catalog } from '../../locales/ti.json' with { type: 'json' };
export { default as formatData } from '../../formats/ti.json' with { type: 'json' };

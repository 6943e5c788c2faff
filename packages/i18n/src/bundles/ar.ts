export { default as catalog } from '../../locales/ar';
export { default as formatData } from '../../formats/ar.json' with { type: 'json' };

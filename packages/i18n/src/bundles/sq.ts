export { default as catalog } from '../../locales/sq.json' with { type: 'json' };
export { default as formatData } from '../../formats/sq.json' with { type: 'json' };

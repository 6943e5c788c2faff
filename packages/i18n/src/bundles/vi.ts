export { default as catalog } from '../../locales/vi.json' with { type: 'json' };
export { default as formatData } from '../../formats/vi.json' with { type: 'json' };

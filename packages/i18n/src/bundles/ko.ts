export { default as catalog } from '../../locales/ko.json' with { type: 'json' };
export { default as formatData } from '../../formats/ko.json' with { type: 'json' };

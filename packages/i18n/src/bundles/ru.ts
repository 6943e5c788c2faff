export { default as catalog } from '../../locales/ru.json' with { type: 'json' };
export { default as formatData } from '../../formats/ru.json' with { type: 'json' };

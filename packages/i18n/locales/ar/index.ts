import core from './core.json';
import documents from './documents.json';
import pdf from './pdf.json';
import site from './site.json';
import media from './media.json';
import account from './account.json';
import sync from './sync.json';
import money from './money.json';
import transfer from './transfer.json';

export default {
  ...core,
  ...documents,
  ...pdf,
  ...site,
  ...media,
  ...account,
  ...sync,
  ...money,
  ...transfer,
  problems: {
    ...core.problems,
    ...documents.problems,
    ...pdf.problems,
    ...site.problems,
    ...media.problems,
    ...account.problems,
    ...sync.problems,
    ...money.problems,
    ...transfer.problems,
  },
};

import core from './core.json' with { type: 'json' };
import documents from './documents.json' with { type: 'json' };
import pdf from './pdf.json' with { type: 'json' };
import site from './site.json' with { type: 'json' };
import media from './media.json' with { type: 'json' };
import account from './account.json' with { type: 'json' };
import sync from './sync.json' with { type: 'json' };
import money from './money.json' with { type: 'json' };
import transfer from './transfer.json' with { type: 'json' };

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

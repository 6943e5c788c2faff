import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Contact from 'lucide-react-native/icons/contact';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Menu from 'lucide-react-native/icons/menu';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

/** The top-level destinations. Each name is also the catalog key `navigation.<name>`. */
export const SECTIONS = {
  agenda: { href: '/', icon: CalendarDays },
  projects: { href: '/projects', icon: HardHat },
  customers: { href: '/customers', icon: Users },
  money: { href: '/money', icon: Wallet },
  quotes: { href: '/quotes', icon: FilePenLine },
  invoices: { href: '/invoices', icon: ReceiptText },
  ledger: { href: '/ledger', icon: BookOpen },
  summary: { href: '/summary', icon: ChartColumn },
  catalog: { href: '/catalog', icon: Package },
  team: { href: '/team', icon: Contact },
  settings: { href: '/settings', icon: Settings },
  more: { href: '/more', icon: Menu },
};

export type SectionName = keyof typeof SECTIONS;

/** Routes that belong to a section, though they lie outside its own. */
const RELATED_HREFS: Partial<Record<SectionName, string[]>> = {
  agenda: ['/appointments'],
  projects: ['/reports', '/photos', '/take-offs'],
};

export function isInSection(pathname: string, name: SectionName): boolean {
  const hrefs = [SECTIONS[name].href, ...(RELATED_HREFS[name] ?? [])];
  return hrefs.some((href) => pathname === href || pathname.startsWith(`${href}/`));
}

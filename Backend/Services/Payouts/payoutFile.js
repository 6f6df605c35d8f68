import { stringify } from 'csv-stringify/sync';
import { MAX_PAGE_SIZE } from '#shared/limits.js';
import { JAPAN_OFFSET, toIso, toMs } from '#shared/time.js';
import { listPayouts } from './ledger.js';

const STATUS_NAMES = {
  ja: { unpaid: '未払い', paid: '支払い済み' },
  en: { unpaid: 'Unpaid', paid: 'Paid' },
};

/** "2027-02-12 20:00", which Excel reads as a date and time. */
const inJapan = (at) =>
  at &&
  toIso(toMs(at) + JAPAN_OFFSET)
    .slice(0, 16)
    .replace('T', ' ');

const COLUMNS = [
  { ja: '支払いID', en: 'Payout ID', of: ({ id }) => id },
  { ja: '先輩保護者ID', en: 'Sharer ID', of: ({ sharer }) => sharer.id },
  { ja: '先輩保護者', en: 'Sharer', of: ({ sharer }) => sharer.nickname },
  { ja: '通話日時（日本時間）', en: 'Call (Japan time)', of: ({ callAt }) => inJapan(callAt) },
  { ja: '相談者', en: 'Asker', of: ({ asker }) => asker.nickname },
  { ja: 'この2人の通話回数', en: 'Calls by this pair', of: ({ pairCalls }) => pairCalls },
  { ja: '金額（円）', en: 'Amount (yen)', of: ({ amount }) => amount },
  { ja: '状態', en: 'Status', of: ({ status }, language) => STATUS_NAMES[language][status] },
  { ja: '支払日時（日本時間）', en: 'Paid (Japan time)', of: ({ paidAt }) => inJapan(paidAt) },
];

/** A month's payouts as CSV, one row a call. */
export async function payoutFile({ month, status, language }) {
  const rows = [COLUMNS.map((column) => column[language])];
  let page = { nextCursor: '' };
  while (page.nextCursor !== null) {
    page = await listPayouts({ month, status, cursor: page.nextCursor, limit: MAX_PAGE_SIZE });
    for (const { sharer, payouts } of page.items) {
      for (const payout of payouts) {
        rows.push(COLUMNS.map(({ of }) => of({ ...payout, sharer }, language)));
      }
    }
  }
  // Without the byte order mark, Japanese Excel reads the file as Shift_JIS.
  const text = stringify(rows, { bom: true, record_delimiter: 'windows', escape_formulas: true });
  return { name: `payouts-${month}.csv`, text };
}

// The queries that hold copies of threads and bookings, by the first word of their key. Each takes
// the query's data and `newest(kind, copy)`, and gives the data with its copies replaced.

const booking = (copy, newest) => newest('booking', copy);

function thread(copy, newest) {
  const held = newest('thread', copy);
  return held.booking ? { ...held, booking: booking(held.booking, newest) } : held;
}

const eachPage = (data, change) => ({ ...data, pages: data.pages.map(change) });

const rowsOf = (data, change) => eachPage(data, (page) => ({ ...page, items: change(page.items) }));

const isRead = ({ unread, readSeq, lastMessage }) => unread > 0 && readSeq >= lastMessage.seq;

/** A row that has been read to its end since it was listed leaves the counts. */
function withoutRead(data) {
  const read = data.pages.flatMap(({ items }) => items).filter(isRead);
  if (read.length === 0) return data;
  const count = read.reduce((sum, { unread }) => sum + unread, 0);
  return eachPage(data, (page) => ({
    ...page,
    items: page.items.map((row) => (isRead(row) ? { ...row, unread: 0 } : row)),
    unread: Math.max(0, page.unread - count),
  }));
}

export const HOLDERS = {
  booking,
  bookings: (data, newest) => rowsOf(data, (rows) => rows.map((row) => booking(row, newest))),
  thread,
  threads: (data, newest) =>
    withoutRead(rowsOf(data, (rows) => rows.map((row) => thread(row, newest)))),
  requests: (data, newest) =>
    rowsOf(data, (rows) =>
      rows.map((row) => thread(row, newest)).filter(({ status }) => status === 'open'),
    ),
};

import { DAY, HOUR, MINUTE } from '@advice/shared/time.js';
import { screen } from '@testing-library/react-native';
import Countdown from '../Screens/Common/Bookings/Countdown';
import { renderScreen } from './support/render';
import { NOW, sampleBooking } from './support/threads';

test.each([
  ['ja', 10 * DAY + 16 * HOUR, 'あと10日16時間'],
  ['ja', 20 * MINUTE, 'あと20:00'],
  ['en', 10 * DAY + HOUR, '10days1hour'],
])(
  'a countdown cannot be read as a date or a time of day (%s, %i ms)',
  async (language, ms, text) => {
    const booking = sampleBooking({ startAt: NOW + ms });
    await renderScreen(() => <Countdown booking={booking} now={NOW} />, { language });
    expect(screen.root).toHaveTextContent(text, { exact: false });
  },
);

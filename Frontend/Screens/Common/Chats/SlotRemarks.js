import { AppText } from '../../../components';

/** The small print under a time: `plain` facts, and in amber what `warns` against it. */
export default function SlotRemarks({ plain = [], warns = [] }) {
  return [
    ['secondary', plain],
    ['amber', warns],
  ].map(
    ([color, remarks]) =>
      remarks.some(Boolean) && (
        <AppText key={color} variant="caption" color={color}>
          {remarks.filter(Boolean).join(' · ')}
        </AppText>
      ),
  );
}

import { AppText } from '../../../components';

/** The small print under a time, a line each: `plain` facts, and in amber what `warns` against it. */
export default function SlotRemarks({ plain = [], warns = [] }) {
  return [...plain, ...warns].filter(Boolean).map((remark) => (
    <AppText key={remark} variant="caption" color={warns.includes(remark) ? 'amber' : 'secondary'}>
      {remark}
    </AppText>
  ));
}

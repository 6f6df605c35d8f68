import { AppText, Row } from '../../components';

/** Labelled values, one a line. `facts` is by name, and those without a value are left out. */
export default function Facts({ facts, labelOf }) {
  return Object.entries(facts)
    .filter(([, value]) => value)
    .map(([name, value]) => (
      <Row top key={name}>
        <AppText variant="small" color="secondary" style={{ flex: 2 }}>
          {labelOf(name)}
        </AppText>
        <AppText variant="label" style={{ flex: 3 }}>
          {value}
        </AppText>
      </Row>
    ));
}

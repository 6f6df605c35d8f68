import { Children, Fragment } from 'react';
import { AppText, Column, Panel, Rule } from '../../../components';

/** A titled card of rows, with a rule between each two. */
export default function Section({ title, children }) {
  return (
    <Column gap={6}>
      {title ? (
        <AppText role="heading" aria-level={2} variant="label" color="secondary">
          {title}
        </AppText>
      ) : null}
      <Panel flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Rule />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </Column>
  );
}

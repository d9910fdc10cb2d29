import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { layout } from '../theme/layout';
import { Card } from './Card';
import { Divider } from './Divider';

/** One card with an inset divider between its direct children. Use `GroupedRow` in a virtualized list. */
export function ListGroup({ children, style, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...viewProps} style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={layout.dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { padding: 0, overflow: 'hidden' } });

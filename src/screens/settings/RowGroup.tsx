import { Children, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Divider, Panel } from '../../components/ui';
import { spacing } from '../../theme';

/** A card of rows with a hairline between them. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Panel style={styles.group}>
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ group: { paddingHorizontal: spacing.md } });

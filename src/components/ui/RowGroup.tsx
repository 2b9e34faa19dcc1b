import { Children, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Divider } from './Divider';
import { Panel } from './Panel';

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

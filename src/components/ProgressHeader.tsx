import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BackButton } from './BackButton';
import { HeaderRow } from './HeaderRow';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

type ProgressHeaderProps = {
  itemName: 'Problem' | 'Step';
  /** Zero-based. */
  itemIndex: number;
  itemCount: number;
  isInverse?: boolean;
  /** An additional header control. */
  children?: ReactNode;
};

/** Close, a progress bar and a counter such as "4 / 10". */
export function ProgressHeader({
  itemName,
  itemIndex,
  itemCount,
  isInverse = false,
  children,
}: ProgressHeaderProps) {
  return (
    <HeaderRow>
      <BackButton kind="close" isInverse={isInverse} />
      {!isInverse && (
        <ProgressBar
          fraction={(itemIndex + 1) / itemCount}
          style={styles.bar}
        />
      )}
      <Text
        preset="strong"
        color={isInverse ? 'onInverse' : 'text'}
        aria-label={`${itemName} ${itemIndex + 1} of ${itemCount}`}
      >
        {`${itemIndex + 1} / ${itemCount}`}
      </Text>
      {children}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
});

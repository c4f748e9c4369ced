import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { FieldRegistryContext } from '../forms/fieldRegistry';
import { ChevronDownIcon, ChevronUpIcon } from '../icons';
import { Column } from './Flex';
import { Icon } from './Icon';
import { ListRow, type ListRowContent } from './ListRow';
import { Touchable } from './Touchable';

interface Props extends ListRowContent {
  /** Expands the row, so that an error inside it is never hidden. */
  hasError?: boolean;
  children: ReactNode;
}

/** A row of a `ListCard` that expands to show `children`. */
export function Disclosure({ hasError, children, ...content }: Props) {
  const fields = use(FieldRegistryContext);
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }
  // Collapsed fields stay mounted, because only they hold invalid text.
  const [isMounted, setIsMounted] = useState(false);
  if (isExpanded && !isMounted) {
    setIsMounted(true);
  }

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          {...content}
          trailing={
            <Icon
              icon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
              size={18}
            />
          }
        />
      </Touchable>
      {isMounted && (
        <Column gap="md" style={isExpanded ? styles.content : styles.hidden}>
          <FieldRegistryContext value={isExpanded ? fields : null}>
            {children}
          </FieldRegistryContext>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  hidden: { display: 'none' },
});

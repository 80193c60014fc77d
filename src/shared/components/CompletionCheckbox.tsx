import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useCompletedArticleIds, useUserMutation} from '../data/queries';
import {Icon} from './Icon';
import {layoutStyles} from './layoutStyles';
import {Touchable} from './Touchable';

interface CompletionCheckboxProps {
  articleId: string;
  accessibilityLabel?: string;
  children?: ReactNode;
}

export function CompletionCheckbox({
  articleId,
  accessibilityLabel,
  children,
}: CompletionCheckboxProps): ReactElement {
  const isCompleted = useCompletedArticleIds().includes(articleId);
  const toggle = useUserMutation('completed', store =>
    store.setArticleCompleted(articleId, !isCompleted),
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isCompleted}
      aria-label={accessibilityLabel}
      style={[layoutStyles.row, styles.checkbox]}
      onPress={() => toggle.mutate()}>
      <Icon
        name={isCompleted ? 'circle-check' : 'circle'}
        isOutlined={!isCompleted}
        size={24}
        color={isCompleted ? 'success' : 'textSecondary'}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {justifyContent: 'center'},
});
